import { randomUUID } from 'node:crypto';

import { deviceClock } from '@/services/clock';

/** A standing jump of 30.7 cm. */
export function createInput(overrides = {}) {
  return { metric: 'standing', fps: 240, frameStart: 1000, frameEnd: 1120, ...overrides };
}

export function createSaveRequest(overrides = {}) {
  return {
    id: randomUUID(),
    measurementInput: createInput(),
    measuredAtMs: Date.now(),
    timeZone: deviceClock.getTimeZone(),
    ...overrides,
  };
}

export function createGoalRequest(overrides = {}) {
  return { id: randomUUID(), metric: 'standing', targetValue: 60, status: 'active', ...overrides };
}

export function expectRejection(request, expectedReason) {
  return expect(request).rejects.toMatchObject({ reason: expectedReason });
}
