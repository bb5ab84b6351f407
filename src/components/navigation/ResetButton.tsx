import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { Button, IconButton } from '@/components/ui';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';

interface ResetButtonProps {
  label: string;
  disabled: boolean;
  onPress(): void;
}

/** A header's leading action. With large text it is an icon, so that the title fits. */
export function ResetButton(props: ResetButtonProps): ReactNode {
  const { isLargeText } = useLayout();
  if (isLargeText) return <IconButton variant="raised" icon={RotateCcw} {...props} />;
  return <Button size="small" variant="plain" style={tw`pl-0`} {...props} />;
}
