import type { ReactElement } from 'react';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { Notice } from '../../component/text/Notice';
import type { AngleColumns, ColumnDetection } from '../../utils/practical/paste/detectColumns';
import { LabeledChoice } from './LabeledChoice';

const ANGLES = [
  { angle: 'incidence', otherAngle: 'refraction', label: 'Column of θ₁, the angle of incidence' },
  { angle: 'refraction', otherAngle: 'incidence', label: 'Column of θ₂, the angle of refraction' },
] as const;

interface ColumnChoicesProps {
  detection: ColumnDetection;
  onChange(columns: AngleColumns): void;
}

/** Asks which column holds each angle. Renders nothing when `detection` has no question. */
export function ColumnChoices({ detection, onChange }: ColumnChoicesProps): ReactElement | null {
  const { candidates, columns, question } = detection;
  useAnnouncement(question);
  if (question === null) {
    return null;
  }
  const options = candidates.map(({ index, heading, values }) => ({
    value: index,
    label: heading || `${values[0]}, …`,
  }));
  return (
    <>
      <Notice tone="warning" message={question} />
      {/* Of two columns, the choice for θ1 also decides θ2. */}
      {ANGLES.slice(0, candidates.length - 1).map(({ angle, otherAngle, label }) => (
        <LabeledChoice
          key={angle}
          label={label}
          options={options}
          value={columns[angle].index}
          onChange={index =>
            onChange(
              index === columns[otherAngle].index
                ? { incidence: columns.refraction, refraction: columns.incidence }
                : { ...columns, [angle]: candidates.find(column => column.index === index) },
            )
          }
        />
      ))}
    </>
  );
}
