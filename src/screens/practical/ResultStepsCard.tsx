import { memo, type ReactElement } from 'react';
import { Card } from '../../component/layout/Card';
import { StepList } from '../../component/math/StepList';
import { AppText } from '../../component/text/AppText';
import type { MeasurementMethod } from '../../types/practical';
import type { IndexResult } from '../../utils/practical/analyzeReadings';
import {
  createResultSteps,
  getAxisTitles,
  getReportedUncertainty,
} from '../../utils/practical/resultText';
import { formatCount } from '../../utils/text/text';

export const ResultStepsCard = memo(function ResultStepsCard({
  result,
  method,
}: {
  result: IndexResult;
  method: MeasurementMethod;
}): ReactElement {
  const { x, y } = getAxisTitles(method);
  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        Working for your report
      </AppText>
      <AppText variant="footnote" color="textMuted">
        {`By Snell’s law, y = ${y} against x = ${x} is a straight line through the origin. It is fitted to ${formatCount(result.fit.pointCount, 'reading')} by least squares, and its slope m is multiplied by the other medium’s index.`}
      </AppText>
      <StepList steps={createResultSteps(result, method)} resultColor="refractionAngle" />
      <AppText variant="footnote" color="textMuted">
        {getReportedUncertainty(result) === null
          ? 'An uncertainty needs at least two readings that scatter about the line.'
          : 'The uncertainty is the standard error of the slope.'}
        {` The error bars show ±${method.resolutionDeg}°, one division of the protractor.`}
      </AppText>
    </Card>
  );
});
