import type { RequestInput, ResponseBody } from '@/domain/contracts/endpoint';
import type { EndpointKey, Endpoints } from '@/domain/contracts/endpoints';

export type ApiInput<Key extends EndpointKey> = RequestInput<Endpoints[Key]> & { signal?: AbortSignal };
export type ApiResponse<Key extends EndpointKey> = ResponseBody<Endpoints[Key]>;

type InputArguments<Key extends EndpointKey> = keyof RequestInput<Endpoints[Key]> extends never
  ? [input?: ApiInput<Key>]
  : [input: ApiInput<Key>];

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
}

/** Both methods reject with an `ApiError`, unless the caller's `signal` aborts them. */
export interface Api {
  request<Key extends EndpointKey>(key: Key, ...input: InputArguments<Key>): Promise<ApiResponse<Key>>;
  download<Key extends EndpointKey>(key: Key, ...input: InputArguments<Key>): Promise<DownloadedFile>;
}
