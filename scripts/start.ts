import { launch } from './launch';

const HOW_TO_USE_A_PHONE = `To open the app in Expo Go or a development build, join this computer's Wi-Fi,
run "npm run phone" in a second terminal, and scan its code. The app finds the demo on port 3000.
`;

export function run(args: string[]): void {
  launch(
    ['demo', ...args],
    args.includes('--lan') ? HOW_TO_USE_A_PHONE : undefined,
  );
}
