import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

import { useRuntime, useServices } from '@/context/runtime-context';
import type { DiagnosticsSnapshot } from '@/scale/scale-diagnostics';

const REFRESH_INTERVAL_MS = 500;

export function useScaleDiagnostics(): DiagnosticsSnapshot {
  const { diagnostics } = useRuntime().scale;
  const [snapshot, setSnapshot] = useState(() => diagnostics.getSnapshot());
  useEffect(() => {
    const timer = setInterval(() => setSnapshot(diagnostics.getSnapshot()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [diagnostics]);
  return snapshot;
}

export function useShareWeightLog() {
  const { files } = useServices();
  return useMutation({
    mutationFn(content: string) {
      const name = `cartload-weight-log-${dayjs().format('YYYY-MM-DD-HHmm')}.csv`;
      return files.shareFile({ name, mimeType: 'text/csv', content });
    },
  });
}
