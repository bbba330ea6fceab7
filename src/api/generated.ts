import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/code`,
        method: "POST",
        body: queryArg.codeRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/session`, method: "DELETE" }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: "POST",
        body: queryArg.signInRequest,
      }),
    }),
    checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.profileUpdate,
      }),
    }),
    setPhoto: build.mutation<SetPhotoApiResponse, SetPhotoApiArg>({
      query: (queryArg) => ({
        url: `/me/photo`,
        method: "PUT",
        body: queryArg.photoUpload,
      }),
    }),
    deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
      query: () => ({ url: `/me/photo`, method: "DELETE" }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos/${encodeURIComponent(String(queryArg.photoId))}`,
      }),
    }),
    checkReadiness: build.query<
      CheckReadinessApiResponse,
      CheckReadinessApiArg
    >({
      query: () => ({ url: `/ready` }),
    }),
    listSpaces: build.query<ListSpacesApiResponse, ListSpacesApiArg>({
      query: () => ({ url: `/spaces` }),
    }),
    createSpace: build.mutation<CreateSpaceApiResponse, CreateSpaceApiArg>({
      query: (queryArg) => ({
        url: `/spaces`,
        method: "POST",
        body: queryArg.createSpaceRequest,
      }),
    }),
    updateSpace: build.mutation<UpdateSpaceApiResponse, UpdateSpaceApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}`,
        method: "PUT",
        body: queryArg.updateSpaceRequest,
      }),
    }),
    listTimeZones: build.query<ListTimeZonesApiResponse, ListTimeZonesApiArg>({
      query: () => ({ url: `/time-zones` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type RequestCodeApiResponse = /** status 200 undefined */ CodeResponse;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type VerifyCodeApiResponse = /** status 200 undefined */ SignInResponse;
export type VerifyCodeApiArg = {
  signInRequest: SignInRequest;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type GetMeApiResponse = /** status 200 undefined */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 undefined */ User;
export type UpdateMeApiArg = {
  profileUpdate: ProfileUpdate;
};
export type SetPhotoApiResponse = /** status 200 undefined */ User;
export type SetPhotoApiArg = {
  photoUpload: PhotoUpload;
};
export type DeletePhotoApiResponse = /** status 200 undefined */ User;
export type DeletePhotoApiArg = void;
export type GetPhotoApiResponse = /** status 200 undefined */ Jpeg;
export type GetPhotoApiArg = {
  photoId: string;
};
export type CheckReadinessApiResponse = unknown;
export type CheckReadinessApiArg = void;
export type ListSpacesApiResponse = /** status 200 undefined */ Space[];
export type ListSpacesApiArg = void;
export type CreateSpaceApiResponse = /** status 201 undefined */ Space;
export type CreateSpaceApiArg = {
  createSpaceRequest: CreateSpaceRequest;
};
export type UpdateSpaceApiResponse = /** status 200 undefined */ Space;
export type UpdateSpaceApiArg = {
  spaceId: string;
  updateSpaceRequest: UpdateSpaceRequest;
};
export type ListTimeZonesApiResponse =
  /** status 200 undefined */ TimeZoneOption[];
export type ListTimeZonesApiArg = void;
export type CodeResponse = {
  resendAfterSeconds: number;
};
export type ApiError =
  | {
      code: "malformed_request";
    }
  | {
      code: "invalid_field";
    }
  | {
      code: "unauthorized";
    }
  | {
      code: "forbidden";
    }
  | {
      code: "not_found";
    }
  | {
      code: "method_not_allowed";
    }
  | {
      code: "version_conflict";
      currentVersion: number;
      /** The name of the person who saved the current version. */
      editedByName: string | null;
    }
  | {
      code: "client_id_reused";
    }
  | {
      code: "limit_reached";
      limit: number;
    }
  | {
      code: "body_too_large";
    }
  | {
      code: "rate_limited";
      retryAfterSeconds: number;
    }
  | {
      code: "email_not_sent";
    }
  | {
      code: "service_unavailable";
    }
  | {
      code: "internal";
    }
  | {
      code: "wrong_code";
      remainingAttemptCount: number;
    }
  | {
      code: "code_expired";
    }
  | {
      code: "too_many_attempts";
    }
  | {
      code: "code_already_sent";
      retryAfterSeconds: number;
    }
  | {
      code: "sign_in_locked";
      retryAfterSeconds: number;
    }
  | {
      code: "invalid_image";
    }
  | {
      code: "group_required";
    };
export type Problem = ApiError & {
  /** An explanation for developers. The app chooses its text by `code`. */
  detail: string;
  /** The JSON path of the request field that caused the refusal. */
  field?: string;
  status: number;
};
export type EmailAddress = string;
export type Language = "en" | "fil";
export type CodeRequest = {
  email: EmailAddress;
  /** The language of the email. */
  language?: Language;
};
export type User = {
  email: string;
  id: string;
  language: Language;
  /** Null until profile setup. */
  nickname: string | null;
  /** Relative to the API's address. The request for it needs the bearer token. */
  photoUrl: string | null;
  /** Reminders fire at 09:00 in this IANA time zone. */
  timeZone: string;
};
export type SignInResponse = {
  /** The bearer token for every other route. */
  token: string;
  user: User;
};
export type SignInCode = string;
export type SignInRequest = {
  code: SignInCode;
  email: EmailAddress;
  /** The language of a new user. */
  language?: Language;
  /** The IANA time zone of a new user. An absent or unknown one means Asia/Manila. */
  timeZone?: string;
};
export type Nickname = string;
export type TimeZoneName = string;
export type ProfileUpdate = {
  language?: Language | null;
  nickname?: Nickname | null;
  timeZone?: TimeZoneName | null;
};
export type PhotoUpload = {
  /** A JPEG, PNG or WebP file of at most 8 MiB and 16 megapixels. */
  photo: Blob;
};
export type Jpeg = Blob;
export type SpaceKind = "personal" | "group";
export type GroupPurpose = "business" | "family" | "friends" | "savings_club";
export type Role = "view" | "add" | "manage";
export type Space = {
  id: string;
  kind: SpaceKind;
  name: string;
  /** The caller's person in this space. */
  personId: string;
  purpose: GroupPurpose | null;
  /** The caller's role. */
  role: Role;
  /** The IANA time zone that defines "today" and "this month". */
  timeZone: string;
  version: number;
};
export type Name = string;
export type CreateSpaceRequest = {
  /** The client id. A retry with the same content returns the same group. */
  id: string;
  name: Name;
  purpose: GroupPurpose;
  timeZone?: TimeZoneName | null;
};
export type UpdateSpaceRequest = {
  name: Name;
  /** Changes the wording; existing categories stay. */
  purpose: GroupPurpose;
  timeZone: TimeZoneName;
  /** The version that the edit is based on. */
  version: number;
};
export type TimeZoneOption = {
  name: string;
  /** The current offset from UTC. */
  offsetMinutes: number;
};
export const {
  useRequestCodeMutation,
  useSignOutMutation,
  useVerifyCodeMutation,
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
  useSetPhotoMutation,
  useDeletePhotoMutation,
  useGetPhotoQuery,
  useLazyGetPhotoQuery,
  useCheckReadinessQuery,
  useLazyCheckReadinessQuery,
  useListSpacesQuery,
  useLazyListSpacesQuery,
  useCreateSpaceMutation,
  useUpdateSpaceMutation,
  useListTimeZonesQuery,
  useLazyListTimeZonesQuery,
} = injectedRtkApi;
