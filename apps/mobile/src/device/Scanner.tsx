import {
  CameraView,
  useCameraPermissions,
  type BarcodeSettings,
} from 'expo-camera';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { colors, radii, space } from '@/constants/tokens';
import { haptics } from './haptics';
import { prepareQrDecoder } from './qrDecoder';

interface Props {
  /** Called once for each code that comes into view, however long it stays there. */
  onScan: (text: string) => unknown;
  /** Keeps the picture but reports nothing, such as while a result is open. */
  paused?: boolean;
}

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const OUT_OF_VIEW_MS = 2000;

/** The camera in an amber frame. It asks for permission only when tapped. Always put typed entry beside it. */
export function Scanner(props: Props) {
  const [permission, requestPermission] = useCameraPermissions();
  const [broken, setBroken] = useState(false);

  if (broken)
    return (
      <NoPicture
        message="The camera didn't start. You can type instead."
        action={{ label: 'Try again', onPress: () => setBroken(false) }}
      />
    );
  if (permission?.granted)
    return <Viewfinder {...props} onBroken={() => setBroken(true)} />;
  const ask = { label: 'Use the camera', onPress: requestPermission };
  if (permission?.status !== 'denied')
    return (
      <NoPicture
        message="Scan the QR code with your camera. No picture is saved."
        action={ask}
      />
    );
  return (
    <NoPicture
      message="This app can't use the camera. Allow it in your settings, or type instead."
      action={
        permission.canAskAgain
          ? ask
          : { label: 'Open Settings', onPress: () => Linking.openSettings() }
      }
    />
  );
}

function Viewfinder({ onBroken, ...props }: Props & { onBroken: () => void }) {
  const lastSeen = useRef({ text: '', at: 0 });
  // In a browser the camera keeps the first handler that it was given.
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  const giveUp = useEffectEvent(onBroken);
  useEffect(() => {
    prepareQrDecoder().catch(() => giveUp());
  }, []);

  function see({ data: text }: { data: string }) {
    const before = lastSeen.current;
    const at = performance.now();
    const stillInView = text === before.text && at - before.at < OUT_OF_VIEW_MS;
    if (latest.current.paused && !stillInView) return;
    lastSeen.current = { text, at };
    if (stillInView) return;
    haptics.threshold();
    latest.current.onScan(text);
  }

  return (
    <Frame>
      <CameraView
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={see}
        onMountError={onBroken}
      />
      <View
        accessible
        role="img"
        aria-label="Camera. Point it at the QR code."
        style={styles.target}
      />
    </Frame>
  );
}

function NoPicture({
  message,
  action,
}: {
  message: string;
  action: ButtonProps;
}) {
  return (
    <Frame>
      <IconTile icon="camera" size={56} round />
      <Text color="secondary" center>
        {message}
      </Text>
      <Button small variant="secondary" {...action} />
    </Frame>
  );
}

const Frame = ({ children }: { children: ReactNode }) => (
  <View style={styles.frame}>{children}</View>
);

const styles = StyleSheet.create({
  frame: {
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
    overflow: 'hidden',
    borderRadius: radii.deckCard,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  target: {
    width: 190,
    height: 190,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.amber,
  },
});
