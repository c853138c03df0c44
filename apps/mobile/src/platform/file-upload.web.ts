import type { AxiosRequestConfig } from 'axios';
import type { DocumentPickerAsset } from 'expo-document-picker';

export function fileAsBody(picked: DocumentPickerAsset, onSent: (share: number) => void): AxiosRequestConfig {
  return {
    data: picked.file,
    headers: { 'Content-Type': 'application/octet-stream' },
    onUploadProgress: ({ progress = 0 }) => onSent(progress),
  };
}
