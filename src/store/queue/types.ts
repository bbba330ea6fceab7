import type {RequestError} from '../../api/requestError';
import type {
  Account,
  api,
  EntrySummary,
  PersonSummary,
} from '../../api/generated';

type Endpoints = typeof api.endpoints;

export type MutationName = {
  [Name in keyof Endpoints]: Endpoints[Name] extends {useMutation: unknown}
    ? Name
    : never;
}[keyof Endpoints];

type WithoutFile<Args> = Args extends {photoUpload: unknown}
  ? Omit<Args, 'photoUpload'>
  : Args;

/** A generated mutation with its arguments, which must survive JSON. An upload's file is added when it is sent. */
export type OperationRequest = {
  [Name in MutationName]: {
    endpoint: Name;
    args: WithoutFile<Endpoints[Name]['Types']['QueryArg']>;
  };
}[MutationName];

export interface AccountDelta {
  accountId: string;
  /** Positive for money in. */
  deltaCentavos: number;
}

/** The queue supplies the id, the author and defaults for the omitted fields. */
export type EntryPreview = Partial<EntrySummary> &
  Pick<EntrySummary, 'type' | 'amountCentavos' | 'date' | 'note' | 'lines'>;

/** How the operation appears on this device until the server's data includes it. */
export interface OperationPreview {
  /**
   * The pending row; its type, date and amount also move Home's monthly cards.
   * An operation with an entry is a posting: it gets the posting options and can be undone.
   */
  entry?: EntryPreview;
  /** Defaults to the entry's lines. Set it when a balance count already includes one. */
  accountDeltas?: AccountDelta[];
  /** A new account, with its opening balance. */
  account?: Account;
  /** A new name-only person. */
  person?: PersonSummary;
  /** Makes the operation an upload. The `PhotoStore` holds its file under the operation's id. */
  receipt?: {entryId: string; entryNote: string};
}

/** The screen that Edit opens in Needs attention. Its save reuses `id`, or discards this operation. */
export interface EditRoute {
  name: string;
  params?: object;
}

export interface Operation {
  /** The client id of the record that the request creates. */
  id: string;
  spaceId: string;
  request: OperationRequest;
  preview: OperationPreview;
  editRoute?: EditRoute;
}

export interface QueuedOperation extends Operation {
  /** `acknowledged` lasts until every cached figure reflects the operation. */
  status: 'queued' | 'acknowledged' | 'refused';
  /** Kept here because Needs attention outlives the membership. */
  spaceName: string;
  /** The ids of earlier operations that the request refers to. */
  dependsOn: string[];
  /** The first Save. A correction keeps it, because the money moved then. */
  savedAtMs: number;
  /** The latest Save, which starts the Undo period. */
  submittedAtMs: number;
  /** True once the server may have received the request. */
  isAttempted: boolean;
  /** The status then describes the request that deletes the entry. */
  isUndone: boolean;
  error?: RequestError;
}

export type SubmitResult =
  | {status: 'saved'; response: unknown}
  | {status: 'pending'}
  | {status: 'refused'; error: RequestError};
