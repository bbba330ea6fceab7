import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useState} from 'react';

import {photoApi} from '../api/photoApi';
import {useServices} from '../services/ServicesContext';
import type {ReceiptPhoto} from '../utils/receipts';

interface ReceiptUri {
  uri: string | undefined;
  /** The failure of the download, while there is no `uri`. */
  error: unknown;
  refetch: () => void;
}

/** Shows the phone's own file until the download ends, so a photo does not flicker after its upload. */
export function useReceiptUri(
  photo: ReceiptPhoto,
  urlField: 'photoUrl' | 'thumbnailUrl',
): ReceiptUri {
  const {photoStore} = useServices();
  const [stored, setStored] = useState<{id: string; uri: string}>();
  const {id, draftUri} = photo;
  const url = photo[urlField];
  const {currentData, error, isFetching, refetch} =
    photoApi.useGetPhotoUriQuery(url ?? skipToken);

  useEffect(() => {
    photoStore
      .findPhoto(id)
      .then(file => file && setStored({id, uri: file.uri}));
  }, [id, photoStore]);

  const uri =
    draftUri ?? currentData ?? (stored?.id === id ? stored.uri : undefined);
  return {uri, error: uri || isFetching ? undefined : error, refetch};
}
