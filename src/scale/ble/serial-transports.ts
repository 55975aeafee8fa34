interface SerialTransport {
  serviceUuid: string;
  /** The characteristic whose notifications carry the indicator's serial output. */
  characteristicUuid: string;
}

const SERIAL_TRANSPORTS: SerialTransport[] = [
  // Nordic UART
  { serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e', characteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e' },
  // HM-10
  { serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb', characteristicUuid: '0000ffe1-0000-1000-8000-00805f9b34fb' },
  // Microchip Transparent UART
  { serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455', characteristicUuid: '49535343-1e4d-4bd9-ba61-23c647249616' },
];

export function findSerialTransport(serviceUuids: string[] | null): SerialTransport | undefined {
  return SERIAL_TRANSPORTS.find(({ serviceUuid }) => serviceUuids?.some((uuid) => uuid.toLowerCase() === serviceUuid));
}
