import { NotFoundScreen } from '@/components/shell/DeadEnds';

export default function UnknownRoute() {
  return <NotFoundScreen what="page" />;
}
