import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Makes a picked file the body of a request. It streams from disk, where axios would hold it all in memory. */
export function fileAsBody(picked: DocumentPickerAsset, onSent: (share: number) => void): AxiosRequestConfig {
  return {
    async adapter(config) {
      const { body, status, headers } = await new File(picked.uri).upload(axios.getUri(config), {
        headers: {
          Authorization: String(config.headers.get('Authorization')),
          'Content-Type': 'application/octet-stream',
        },
        sessionType: 'foreground',
        signal: config.signal as AbortSignal | undefined,
        onProgress: ({ bytesSent, totalBytes }) => onSent(bytesSent / totalBytes),
      });
      const response = { data: body, status, statusText: '', headers, config };
      if (status >= 400) throw new AxiosError(body, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
      return response;
    },
  };
}
