import { Text } from '@/components/ui/Text';
import { CodeDesk } from './CodeDesk';

export function RefundScreen() {
  return (
    <CodeDesk desk="moderation" title="Refund a code">
      {() => (
        <Text color="secondary">
          If a partner won&apos;t honour a code, cancel it here. The member gets
          their chips back.
        </Text>
      )}
    </CodeDesk>
  );
}
