import { BarEditorScreen } from '@/components/BarEditorScreen/BarEditorScreen';

export default function NewBarRoute() {
  return <BarEditorScreen />;
}
