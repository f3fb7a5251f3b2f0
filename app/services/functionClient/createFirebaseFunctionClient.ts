import { httpsCallableFromURL } from 'firebase/functions';
import { awaitResponse } from '../firebase/awaitResponse';
import type { FirebaseClients } from '../firebase/createFirebaseClients';
import type { FunctionClient } from './FunctionClient';

export function createFirebaseFunctionClient(clients: FirebaseClients): FunctionClient {
  const getFunctionUrl = (path: string) => `${clients.functionsUrl}/${path}`;
  return {
    getFunctionUrl,
    async callFunction(contract, request) {
      const url = getFunctionUrl(contract.name);
      const response = await awaitResponse(httpsCallableFromURL(clients.functions, url)(request));
      return contract.responseSchema.parse(response.data);
    },
  };
}
