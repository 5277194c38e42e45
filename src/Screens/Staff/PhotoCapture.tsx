import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Notice} from '../../Components/Notice';
import {Outcome} from '../../Components/Outcome';
import {Screen} from '../../Components/Screen';
import type {ScreenProps} from '../../Components/ScreenFrame';
import {SideBySide} from '../../Components/SideBySide';
import {useDevice} from '../../context/DeviceContext';
import {useCameraAccess} from '../../hooks/useCameraAccess';
import {usePhotoCapture} from '../../hooks/usePhotoCapture';
import type {PhotoSubject} from '../../types/uploads';
import {CameraPanel} from './CameraPanel';

interface Props extends ScreenProps {
  subject: PhotoSubject;
  /** Holds back the system's question about the camera while another system dialog is up. */
  isCameraDelayed?: boolean;
  onQueued(): void;
}

/** Takes, previews and queues a photo of a voucher or of a serial. */
export function PhotoCapture({
  subject,
  isCameraDelayed,
  onQueued,
  footer,
  children,
  ...header
}: Props): ReactNode {
  const {t} = useTranslation();
  const device = useDevice();
  const access = useCameraAccess(!isCameraDelayed);
  const capture = usePhotoCapture(subject, onQueued);
  const {photoUri, problem} = capture;

  function renderActions(): ReactNode {
    if (access === 'absent') {
      return null;
    }
    if (access === 'denied') {
      return (
        <Button
          icon="cog-outline"
          label={t('common.openSettings')}
          onPress={device.openSettings}
        />
      );
    }
    if (!photoUri) {
      return (
        <Button
          icon="camera-outline"
          label={t('capture.takePhoto')}
          disabled={access === null}
          onPress={capture.take}
        />
      );
    }
    return (
      <SideBySide>
        <Button
          kind="secondary"
          icon="camera-retake-outline"
          label={t('capture.retake')}
          onPress={capture.retake}
        />
        <Button icon="send" label={t('capture.send')} onPress={capture.send} />
      </SideBySide>
    );
  }

  return (
    <Screen
      {...header}
      footer={
        <>
          {problem && (
            <Notice
              tone="danger"
              icon="alert-circle-outline"
              title={t(`capture.problems.${problem}.title`)}
              message={t(`capture.problems.${problem}.message`)}
            />
          )}
          {renderActions()}
          {footer}
        </>
      }>
      {children}
      {access === 'denied' || access === 'absent' ? (
        <Outcome
          tone="warning"
          icon="camera-off-outline"
          title={t(`capture.access.${access}.title`)}
          message={t(`capture.access.${access}.${subject.kind}`)}
        />
      ) : (
        <>
          <CameraPanel capture={capture} hasAccess={access === 'granted'} />
          <AppText color="muted" centred>
            {t(
              photoUri
                ? `capture.check.${subject.kind}`
                : `capture.aim.${subject.kind}`,
            )}
          </AppText>
        </>
      )}
    </Screen>
  );
}
