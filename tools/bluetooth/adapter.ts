import type { EventEmitter } from 'node:events';

/** What bleno and noble have in common. */
interface Stack extends Pick<EventEmitter, 'on' | 'off'> {
  readonly state: string;
}

/** The longer one leaves time to answer the permission prompt of macOS. */
const START_LIMIT_MS = { rawHci: 6_000, system: 30_000 };

const LINUX_PERMISSION = 'Let Node use Bluetooth: sudo setcap cap_net_raw+eip "$(readlink -f "$(which node)")"';

/** Whether the libraries talk to the controller themselves, and not through the Bluetooth of macOS or Windows. */
export const usesRawHci = () =>
  !['darwin', 'win32'].includes(process.platform) || Boolean(process.env.BLUETOOTH_HCI_SOCKET_UART_PORT);

export function adviceFor(state: string, platform: string, serialPort?: string): string[] {
  if (serialPort) {
    return [
      `No Bluetooth controller answers on ${serialPort}.`,
      'Check that it is plugged in, runs HCI firmware and may be opened by you, or unset BLUETOOTH_HCI_SOCKET_UART_PORT.',
    ];
  }
  const isLinux = platform === 'linux';
  if (state === 'unauthorized') {
    const settings =
      platform === 'darwin' ? 'System Settings > Privacy & Security > Bluetooth' : 'the privacy settings';
    return ['No permission to use Bluetooth.', isLinux ? LINUX_PERMISSION : `Allow this terminal in ${settings}.`];
  }
  if (state === 'poweredOff') {
    return [
      'Bluetooth is off, or there is no adapter.',
      isLinux ? 'Switch it on: sudo rfkill unblock bluetooth && sudo hciconfig hci0 up' : 'Switch Bluetooth on.',
    ];
  }
  return [
    'No usable Bluetooth LE adapter was found.',
    'Use a computer with Bluetooth 4.0 or later, or plug in a USB adapter. Containers and most virtual machines have none.',
    // On Linux the libraries can report a missing permission as a missing adapter.
    ...(isLinux ? [`If hciconfig lists one, permission may be missing. ${LINUX_PERMISSION}`] : []),
  ];
}

function settledState(stack: Stack): Promise<string> {
  return new Promise((resolve) => {
    const settle = (state: string) => {
      clearTimeout(limit);
      stack.off('stateChange', onChange);
      resolve(state);
    };
    // An adapter that is starting says "poweredOff" at first, so only the time limit makes that final.
    const onChange = (state: string) => ['poweredOn', 'unauthorized', 'unsupported'].includes(state) && settle(state);
    const limit = setTimeout(() => settle(stack.state), START_LIMIT_MS[usesRawHci() ? 'rawHci' : 'system']);
    stack.on('stateChange', onChange);
    onChange(stack.state);
  });
}

/**
 * Loads a Bluetooth library and waits for its adapter. Rejects with what to do about one that cannot be used.
 * @param load is called here because merely loading either library can throw on a computer without Bluetooth
 */
export async function openAdapter<S extends Stack>(load: () => S): Promise<S> {
  let state = 'unsupported';
  let cause: string[] = [];
  try {
    const stack = load();
    state = await settledState(stack);
    if (state === 'poweredOn') return stack;
  } catch (error) {
    if (/EPERM|EACCES|not permitted/.test(String(error))) state = 'unauthorized';
    cause = [`(${String(error).split('\n')[0]})`];
  }
  throw new Error(
    [...adviceFor(state, process.platform, process.env.BLUETOOTH_HCI_SOCKET_UART_PORT), ...cause].join('\n'),
  );
}
