import type { ReactNode } from 'react';
import { GoneScreen } from '../ui/gone-screen';

export default function NotFound(): ReactNode {
  return <GoneScreen noun="page" />;
}
