import { AxiosError, type AxiosRequestConfig } from 'axios';
import { http } from '@/api/http';

/** The browser keeps a large blob on its disk. */
export async function fetchBlob(request: AxiosRequestConfig, type: string): Promise<Blob> {
  const { data } = await http
    .request<Blob>({ ...request, responseType: 'blob' })
    .catch(async (error: unknown) => {
      // A refusal's message arrives as a blob too.
      const reply = error instanceof AxiosError ? error.response : undefined;
      if (reply)
        reply.data = (await new Response(reply.data as Blob).json().catch(() => null)) as unknown;
      throw error;
    });
  if (data.type !== type) throw new AxiosError('Not our server');
  return data;
}
