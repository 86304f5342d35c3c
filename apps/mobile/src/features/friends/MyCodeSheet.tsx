import { QrCode } from '@/components/ui/QrCode';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/stores/mirror';
import { friendCode } from './friendCode';

export function MyCodeSheet({
  open,
  onClose,
}: {
  open: boolean;
  onClose: () => void;
}) {
  const handle = useMe()?.handle;
  if (!handle) return null;
  const code = friendCode(handle);
  return (
    <Sheet open={open} title="Your friend code" onClose={onClose}>
      <Stack>
        <QrCode value={code} label={`QR code of ${code}`} />
        <Text variant="subheading" selectable center>
          {code}
        </Text>
        <Text color="secondary" center>
          Only show it to people you know.
        </Text>
      </Stack>
    </Sheet>
  );
}
