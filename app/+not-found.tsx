import type { ReactElement } from 'react';
import { ProblemScreen } from '@/components/app/problem-screen';

export default function NotFoundRoute(): ReactElement {
  return <ProblemScreen problem="unknownRoute" />;
}
