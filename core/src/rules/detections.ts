import type {Detection} from '../schemas/photo';
import type {Question} from '../schemas/questionSet';

/** Below this a detection is shown as "possible" and prefills nothing. */
export const CONFIDENT = 0.5;

/** The detection that justifies offering Yes. A photo cannot show a measurement, so measured questions get none. */
export function supportingDetection(
  question: Question,
  detections: readonly Detection[],
): Detection | undefined {
  if (question.measure) return undefined;
  return detections.find(
    ({feature, confidence}) =>
      confidence >= CONFIDENT && question.featureTags.some(tag => tag === feature),
  );
}
