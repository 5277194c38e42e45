import {useTranslation} from 'react-i18next';
import type {ScreenHeaderProps} from '../../Components/ScreenHeader';
import {useShift} from '../../context/ShiftContext';

export function useCounterHeader(): ScreenHeaderProps {
  const {t} = useTranslation();
  return {title: t('counter.title'), subtitle: useShift().centre.name};
}
