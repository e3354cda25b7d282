import { conventions, vectors } from '@/tests/data/attitude-vectors.json';
import { getRotationErrorDeg } from '@/tests/support/attitude';

import { getPoseQuaternion } from './pose';

test.each(vectors)('getPoseQuaternion matches vector $name', ({ pose, deviceToEnu }) => {
  expect(getRotationErrorDeg(getPoseQuaternion(pose), deviceToEnu)).toBeLessThan(conventions.toleranceDeg);
});
