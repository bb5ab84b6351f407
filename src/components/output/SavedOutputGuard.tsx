import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';

import { Screen } from '@/components/navigation';
import type { SavedOutput } from '@/storage';
import { useLibraryStore } from '@/stores';

import { LibraryErrorState } from './LibraryErrorState';
import { MissingOutputRedirect } from './MissingOutputRedirect';

/** Renders `screen` with the output that the route's `id` parameter names. */
export function SavedOutputGuard({
  screen: OutputScreen,
}: {
  screen: ComponentType<{ output: SavedOutput }>;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const status = useLibraryStore((state) => state.status);
  const storedOutput = useLibraryStore((state) =>
    state.outputs.find((output) => output.id === id)
  );
  // A deleted output stays on screen while the screen animates out.
  const [output, setOutput] = useState(storedOutput);
  if (storedOutput && storedOutput !== output) setOutput(storedOutput);

  if (output?.id === id) return <OutputScreen output={output} />;
  if (status === 'ready') return <MissingOutputRedirect />;
  return <Screen>{status === 'failed' && <LibraryErrorState />}</Screen>;
}
