import { METRES_PER, roundTo } from '@multisport/shared/units';
import { cssFromTest } from '@multisport/shared/workout';
import { useState, type ReactNode } from 'react';
import { Button, DurationField, Row } from '@/components/ui';
import { thresholdsText as t } from '@/i18n/en/thresholds';

interface TestTimes {
  long?: number;
  short?: number;
}

export function CssTest({
  unit,
  onResult,
}: {
  unit: 'm' | 'yd';
  onResult: (secPer100m: number) => void;
}): ReactNode {
  const [times, setTimes] = useState<TestTimes>();
  if (!times) return <Button kind="link" label={t('fromTest')} onPress={() => setTimes({})} />;

  const enter = (next: TestTimes): void => {
    setTimes(next);
    const css = cssFromTest(next.long ?? 0, next.short ?? 0);
    if (css) onResult(roundTo(css / METRES_PER[unit], 2));
  };
  const isRefused = times.long && times.short && !cssFromTest(times.long, times.short);
  return (
    <Row top>
      <DurationField
        grow
        label={t('testTime', { distance: 400, unit })}
        value={times.long}
        onChange={(long) => enter({ ...times, long })}
      />
      <DurationField
        grow
        label={t('testTime', { distance: 200, unit })}
        value={times.short}
        error={isRefused ? t('testRefused') : undefined}
        onChange={(short) => enter({ ...times, short })}
      />
    </Row>
  );
}
