import NativeFocusShield from '../../../specs/NativeFocusShield';
import {nativeFocusShield} from './nativeFocusShield';

jest.mock('../../../specs/NativeFocusShield', () => ({
  getAccess: jest.fn(),
  schedule: jest.fn(),
}));

const ANDROID_ACCESS = {
  status: 'denied',
  requiredGrants: ['usageAccess', 'overlay', 'exactAlarm'],
  missingGrants: ['overlay'],
};

it('returns the access that the module reports', async () => {
  NativeFocusShield.getAccess.mockResolvedValue(ANDROID_ACCESS);

  expect(await nativeFocusShield.getAccess()).toEqual(ANDROID_ACCESS);
});

it('rejects an unknown access status', async () => {
  NativeFocusShield.getAccess.mockResolvedValue({
    ...ANDROID_ACCESS,
    status: 'approved',
  });

  await expect(nativeFocusShield.getAccess()).rejects.toThrow('status');
});

it("passes a plan's fields in the module's parameter order", async () => {
  const intervals = [{startMs: 1, endMs: 2, title: 'Title', message: 'Text'}];
  const labels = {
    closeButton: 'Close',
    channelName: 'Focus',
    isRightToLeft: false,
  };

  await nativeFocusShield.schedule({
    intervals,
    selectionToken: 'token',
    labels,
  });

  expect(NativeFocusShield.schedule).toHaveBeenCalledWith(
    intervals,
    'token',
    labels,
  );
});
