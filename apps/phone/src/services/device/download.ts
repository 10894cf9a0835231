import {
  downloadFile,
  exists,
  moveFile,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { AxiosError, AxiosHeaders, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { v4 } from 'uuid';
import { http } from '@/api/http';

export async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

const isDiskFull = (error: unknown): error is Error =>
  error instanceof Error && /ENOSPC|No space/i.test(error.message);

/** Lets the system write the reply, so that its bytes never pass through the app's memory. */
const writingTo =
  (toFile: string, type: string): AxiosAdapter =>
  async (config) => {
    const {
      statusCode: status,
      headers,
      body,
    } = await new Promise<DownloadResultT>((resolve, reject) => {
      const lost = () => reject(new AxiosError('The download broke off', AxiosError.ERR_NETWORK));
      downloadFile({
        toFile,
        fromUrl: http.getUri(config),
        headers: config.headers.toJSON(true),
        cacheable: false,
        readTimeout: config.timeout,
        // iOS neither finishes nor fails a download that it could resume.
        resumable: lost,
      }).promise.then(resolve, (error: unknown) => (isDiskFull(error) ? reject(error) : lost()));
    });
    const response = { status, statusText: '', headers: new AxiosHeaders(headers), config };
    if (status !== 200)
      throw new AxiosError('Refused', undefined, config, null, { ...response, data: body });
    // A Wi-Fi sign-in page says 200 to anything.
    if (response.headers.get('content-type') !== type) throw new AxiosError('Not our server');
    return { ...response, data: null };
  };

/** The file is there whole or not at all. Rejects with an `AxiosError` unless the device failed. */
export async function download(
  request: AxiosRequestConfig,
  type: string,
  path: string,
): Promise<void> {
  const draft = `${path}.${v4()}`;
  try {
    await http.request({ ...request, adapter: writingTo(draft, type) });
    if (!(await exists(path))) await moveFile(draft, path);
  } finally {
    await removeIfThere(draft);
  }
}
