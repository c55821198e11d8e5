import { buildFit, buildFitSession } from '@test/builders/fitFiles';
import { buildFilePoints } from '@test/builders/trackFiles';
import { FitDecoder } from './FitDecoder';
import { createValuesReader } from './fitFields';
import { FIT_PROFILE } from './fitProfile';

describe('FitDecoder', () => {
  it('reaches the session past records that have no handler', () => {
    const sessions: object[] = [];
    const decoder = new FitDecoder({
      startFile: () => undefined,
      createHandler: ({ messageNumber, fields }) => {
        if (messageNumber !== FIT_PROFILE.session.number) return null;
        const readSession = createValuesReader(fields, FIT_PROFILE.session);
        return (view, offset) => sessions.push(readSession(view, offset));
      },
    });

    decoder.write(buildFit(buildFilePoints(100), [buildFitSession({ distanceM: 297 })]));

    expect(sessions).toMatchObject([{ sport: 1, distanceM: 297 }]);
  });
});
