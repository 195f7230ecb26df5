import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../useAccount';

export interface ImageFile {
  /** Its address on this device, once it is there. */
  uri: string | undefined;
  failed: boolean;
  retry(): void;
  /** Says that the file could not be drawn. */
  fail(): void;
  /** Drops the file as well, so that Retry downloads it again. */
  discard(): void;
}

export function useImageFile(url: string): ImageFile {
  const { images } = useAccount();
  const { data, dataUpdatedAt, isError, isFetching, refetch } = useQuery({
    queryKey: ['image', url],
    queryFn: () => images.fetch(url),
    // The file is usually on the device, and needs no connection.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const [failedAt, setFailedAt] = useState<number>();
  const unusable = isError || failedAt === dataUpdatedAt;
  const fail = (): void => setFailedAt(dataUpdatedAt);
  return {
    uri: unusable ? undefined : data,
    failed: unusable && !isFetching,
    retry: () => void refetch(),
    fail,
    discard() {
      fail();
      // The cache forgets the file even if the disk keeps it.
      images.discard(url).catch(() => {});
    },
  };
}
