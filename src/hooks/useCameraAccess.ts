import {useEffect, useState} from 'react';
import {useDevice} from '../context/DeviceContext';
import type {CameraAccess} from '../device/Device';
import {useIsInForeground} from './usePhoneState';

/** Asks for the camera once, and looks again on each return from Settings. Null until it knows. */
export function useCameraAccess(mayAsk: boolean): CameraAccess | null {
  const {camera} = useDevice();
  const isInForeground = useIsInForeground();
  const [access, setAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    if (access === null && mayAsk) {
      camera.requestAccess().then(setAccess, () => setAccess('absent'));
    }
  }, [access, camera, mayAsk]);

  useEffect(() => {
    if (access === 'denied' && isInForeground) {
      camera.checkAccess().then(setAccess, () => setAccess('absent'));
    }
  }, [access, camera, isInForeground]);

  return access;
}
