import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import { METRIC_DISPLAY } from '@/constants/metricDisplay';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate, formatTimeOfDay } from '@/logic/dateFormat';
import { getLocalDate, type LocalDate } from '@/logic/dates';
import { getMeasurementValue, type Measurement } from '@/logic/measurement';
import { formatValueWithUnit } from '@/logic/valueFormat';
import { useSessionValue } from '@/store/SessionContext';
import type { Operation } from '@/sync/outboxItem';

type RowProps = ComponentProps<typeof ListRow>;

function describeDeletion(title: string, subtitle: string): RowProps {
  return { title, subtitle, icon: Trash, iconColor: 'textSecondary' };
}

function formatMeasurementTitle(measurement: Measurement): string {
  const { metric } = measurement;
  const value = formatValueWithUnit(metric, getMeasurementValue(measurement));
  return `${METRIC_DISPLAY[metric].name} ${value}`;
}

function describeOperation(
  operation: Operation,
  measurements: readonly Measurement[],
  today: LocalDate,
): RowProps {
  switch (operation.type) {
    case 'saveMeasurement': {
      const { measurementInput, measuredAtMs, timeZone } = operation.request;
      const { name, icon } = METRIC_DISPLAY[measurementInput.metric];
      const date = formatRelativeDate(getLocalDate(measuredAtMs, timeZone), today);
      const subtitle = `${date} · ${formatTimeOfDay(measuredAtMs)}`;
      return { title: name, subtitle, icon, iconColor: measurementInput.metric };
    }
    case 'deleteMeasurement': {
      const measurement = measurements.find(({ id }) => id === operation.request.id);
      const title = measurement ? formatMeasurementTitle(measurement) : 'Measurement';
      return describeDeletion(title, 'Result deleted');
    }
    case 'saveWorkout': {
      const { name, deleted } = operation.workout;
      if (deleted) return describeDeletion(name, 'Workout deleted');
      return { title: name, subtitle: 'Workout', icon: Dumbbell };
    }
    case 'saveWorkoutLog': {
      const { workoutName, localDate, deleted } = operation.workoutLog;
      if (deleted) return describeDeletion(workoutName, 'Workout log deleted');
      const subtitle = `Workout log · ${formatRelativeDate(localDate, today)}`;
      return { title: workoutName, subtitle, icon: ClipboardCheck, iconColor: 'success' };
    }
  }
}

interface Props {
  operation: Operation;
  trailing?: ReactNode;
}

export function OperationRow({ operation, trailing }: Props): ReactNode {
  const measurements = useSessionValue(({ cache }) => cache.measurements.value);
  const today = useToday();
  return (
    <ListRow {...describeOperation(operation, measurements ?? [], today)} trailing={trailing} />
  );
}
