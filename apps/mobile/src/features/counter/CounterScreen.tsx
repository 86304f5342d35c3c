import { Scanner } from '@/device/Scanner';
import { CodeDesk } from './CodeDesk';

export function CounterScreen() {
  return (
    <CodeDesk desk="partner" title="Counter">
      {(scanner) => <Scanner {...scanner} />}
    </CodeDesk>
  );
}
