import { ImportScreen } from '@/components/Backup/ImportScreen';

export default function ImportBackupRoute() {
  return <ImportScreen />;
}
