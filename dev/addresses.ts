export const PROJECT_ID = 'demo-tillthen';

/** The ports of `npm run dev`. Any other stack adds one offset to all of them. */
export const DEV_PORTS = {
  app: 8081,
  inbox: 1080,
  smtp: 1025,
  sms: 1090,
  auth: 9099,
  firestore: 8080,
  firestoreSocket: 9150,
  functions: 5001,
  media: 9190,
  hub: 4400,
  logging: 4500,
};

export type PortName = keyof typeof DEV_PORTS;

export interface Addresses {
  host: string;
  ports: Record<PortName, number>;
  url: (name: PortName) => string;
  functionUrl: (name: string) => string;
}

export function addressesAt(host: string, offset: number): Addresses {
  const ports = { ...DEV_PORTS };
  for (const name of Object.keys(ports) as PortName[]) ports[name] += offset;
  const url = (name: PortName): string => `http://${host}:${ports[name]}`;
  return {
    host,
    ports,
    url,
    functionUrl: (name) => `${url('functions')}/${PROJECT_ID}/us-central1/${name}`,
  };
}

/** The stack whose app is at this "host:port", so that one build works with any stack. */
export function addressesOfApp(hostAndPort: string): Addresses {
  const { hostname, port } = new URL(`http://${hostAndPort}`);
  return addressesAt(hostname, Number(port) - DEV_PORTS.app);
}
