import { expect, it } from '@jest/globals';
import { prebuiltFiles } from '@/testing/prebuild';

it('the iOS project asks for the camera, photos and when-in-use location only, in our own words', () => {
  const [plist] = prebuiltFiles('ios', 'YouthVolunteer/Info.plist');
  const reasons = [
    ...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g),
  ].map(([, key, reason]) => [key, reason]);

  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('scans reward codes'),
    NSLocationWhenInUseUsageDescription:
      expect.stringContaining('checks you in'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('choose a logo'),
  });
  expect(plist).not.toContain('UIBackgroundModes');
  expect(plist).toContain('<string>yvo</string>');
});
