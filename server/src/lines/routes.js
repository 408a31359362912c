import {Refusal} from '#contract';

export const lineView = line =>
  line && {...line, stateChangedAt: line.stateChangedAt.toISOString()};

function required(line) {
  if (!line) {
    throw new Refusal('not_found', 'This account has no recorder line.');
  }
  return line;
}

const testResult = line => ({detected: required(line).testDetected});

export const lineRoutes = service => ({
  claimLine: async ({userId}) => lineView(await service.claim(userId)),
  setLineState: async ({userId, body}) =>
    lineView(required(await service.setState(userId, body.state))),
  startForwardingTest: async ({userId}) =>
    testResult(await service.startTest(userId)),
  readForwardingTest: async ({userId}) =>
    testResult(await service.lineOf(userId)),
});
