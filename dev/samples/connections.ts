import type { Tokens } from '../../core/records/account';
import type { Api, ConnectApi } from '../../src/services/api/Api';

const ignore = (): void => {};

export function anonymousApi(connectApi: ConnectApi): Api {
  return connectApi({ tokens: null, onReachability: ignore });
}

export function signedInApi(connectApi: ConnectApi, issued: Tokens): Api {
  let latest = issued;
  return connectApi({
    tokens: {
      current: () => latest,
      async replace(tokens) {
        latest = tokens;
      },
      expire: ignore,
    },
    onReachability: ignore,
  });
}
