import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../useAccount';

export interface ImageFile {
  /** Its address on this device, once it is there. */
  uri: string | undefined;
  failed: boolean;
  retry(): void;
  /** Drops a file that will not decode, so that Retry downloads it again. */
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
  const [discardedAt, setDiscardedAt] = useState<number>();
  const unusable = isError || discardedAt === dataUpdatedAt;
  return {
    uri: unusable ? undefined : data,
    failed: unusable && !isFetching,
    retry: () => void refetch(),
    discard() {
      setDiscardedAt(dataUpdatedAt);
      // A file that cannot be removed is overwritten by the next download.
      images.discard(url).catch(() => {});
    },
  };
}
