import type {Emblem} from '../../Components/IconChip';
import type {Upload} from '../../types/uploads';

export const uploadEmblems: Record<Upload['state'], Emblem> = {
  QUEUED: {icon: 'cloud-upload-outline', tone: 'info'},
  UPLOADING: {icon: 'cloud-sync-outline', tone: 'info'},
  DONE: {icon: 'check-circle', tone: 'success'},
  FAILED: {icon: 'cloud-alert-outline', tone: 'danger'},
};
