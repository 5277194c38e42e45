import type {Turn} from '@al-corriente/contract';
import {
  legalMoves,
  type TurnMove,
  type TurnState,
} from '@al-corriente/contract/turnRules';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../Components/AppText';
import {Badge} from '../../Components/Badge';
import {Button} from '../../Components/Button';
import {Caption} from '../../Components/Caption';
import {Card} from '../../Components/Card';
import type {Emblem} from '../../Components/IconChip';
import {Row} from '../../Components/Row';
import {space} from '../../constants/theme';
import {useNotify} from '../../context/ToastContext';
import {useFailureWords} from '../../hooks/useFailureWords';
import {useIsOnline} from '../../hooks/usePhoneState';
import {formatTime} from '../../lib/dates';
import {toFailure} from '../../service/failures';
import {useMoveTurnMutation} from '../../service/staffApi';

const emblems: Record<TurnState, Emblem> = {
  WAITING: {icon: 'clock-outline', tone: 'warning'},
  CALLED: {icon: 'bullhorn-outline', tone: 'info'},
  SERVED: {icon: 'check-circle', tone: 'success'},
  SKIPPED: {icon: 'account-off-outline', tone: 'muted'},
  CANCELLED: {icon: 'cancel', tone: 'muted'},
};

export function TurnRow({turn}: {turn: Turn}): ReactNode {
  const {t} = useTranslation();
  const notify = useNotify();
  const wordsFor = useFailureWords();
  const isOnline = useIsOnline();
  const [moveTurn] = useMoveTurnMutation();
  const name = t('turns.numbered', {number: turn.number});
  const moves = legalMoves(turn.state);

  async function make(move: TurnMove): Promise<void> {
    const {error} = await moveTurn({id: turn.id, move});
    if (error) {
      const {title, message} = wordsFor(toFailure(error));
      notify('danger', `${title}. ${message}`);
    }
  }

  return (
    <Card style={styles.card}>
      <Row>
        <AppText
          aria-label={name}
          variant="headline"
          color="primary"
          centred
          style={styles.number}>
          {turn.number}
        </AppText>
        <Caption
          title={t(`turns.services.${turn.serviceType}`)}
          detail={[formatTime(turn.createdAt), turn.name]
            .filter(Boolean)
            .join(' · ')}
        />
        <Badge
          {...emblems[turn.state]}
          label={t(`turns.states.${turn.state}`)}
        />
      </Row>
      {moves.length > 0 && (
        <View style={styles.moves}>
          {moves.map(move => (
            <View key={move} style={styles.move}>
              <Button
                kind={
                  move === 'call' || move === 'serve' ? 'primary' : 'secondary'
                }
                label={t(`turns.moves.${move}`)}
                spokenLabel={`${t(`turns.moves.${move}`)}: ${name}`}
                disabled={!isOnline}
                onPress={() => make(move)}
              />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.gap, padding: space.gap},
  number: {minWidth: 36},
  moves: {flexDirection: 'row', flexWrap: 'wrap', gap: space.small},
  move: {flexGrow: 1},
});
