import { LinkCheckScreen } from '@/components/LinkCheckScreen/LinkCheckScreen';

export default function LinkCheckRoute() {
  return <LinkCheckScreen />;
}
