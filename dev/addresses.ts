export const PROJECT_ID = "demo-hatchport";

export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: "demo-api-key", appId: "demo-app-id" };

const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  eventarc: 9299,
  tasks: 9499,
  hub: 4400,
  logging: 4500,
  devServer: 8790,
  expo: 8081,
};

export type StackPorts = typeof DEFAULT_PORTS;

/** Returns the TCP ports of one local stack. Stacks with different offsets can run side by side. */
export function getStackPorts(portOffset: number): StackPorts {
  const entries = Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + portOffset]);
  return Object.fromEntries(entries);
}
