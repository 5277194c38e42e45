import {useAppSelector} from '../redux/hooks';
import {selectIsInForeground, selectIsOnline} from '../redux/phoneSlice';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

export function useIsInForeground(): boolean {
  return useAppSelector(selectIsInForeground);
}
