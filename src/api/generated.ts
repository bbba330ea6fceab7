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
    undoEntry: build.mutation<UndoEntryApiResponse, UndoEntryApiArg>({
      query: (queryArg) => ({
        url: `/entries/${encodeURIComponent(String(queryArg.entryId))}`,
        method: "DELETE",
        params: {
          spaceId: queryArg.spaceId,
        },
      }),
    }),
    reverseEntry: build.mutation<ReverseEntryApiResponse, ReverseEntryApiArg>({
      query: (queryArg) => ({
        url: `/entries/${encodeURIComponent(String(queryArg.entryId))}/reverse`,
        method: "POST",
        body: queryArg.reverseEntryRequest,
        params: {
          spaceId: queryArg.spaceId,
        },
      }),
    }),
    checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    previewInvite: build.query<PreviewInviteApiResponse, PreviewInviteApiArg>({
      query: (queryArg) => ({
        url: `/invites/${encodeURIComponent(String(queryArg.token))}`,
      }),
    }),
    acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>({
      query: (queryArg) => ({
        url: `/invites/${encodeURIComponent(String(queryArg.token))}/accept`,
        method: "POST",
      }),
    }),
    getInvitePage: build.query<GetInvitePageApiResponse, GetInvitePageApiArg>({
      query: (queryArg) => ({
        url: `/join/${encodeURIComponent(String(queryArg.token))}`,
      }),
    }),
    openLiveSocket: build.query<
      OpenLiveSocketApiResponse,
      OpenLiveSocketApiArg
    >({
      query: (queryArg) => ({
        url: `/live`,
        body: queryArg.liveAuthentication,
      }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: "DELETE",
        params: {
          successorIds: queryArg.successorIds,
        },
      }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.profileUpdate,
      }),
    }),
    getAlerts: build.query<GetAlertsApiResponse, GetAlertsApiArg>({
      query: () => ({ url: `/me/alerts` }),
    }),
    getDeletionPlan: build.query<
      GetDeletionPlanApiResponse,
      GetDeletionPlanApiArg
    >({
      query: () => ({ url: `/me/deletion-plan` }),
    }),
    listInvitations: build.query<
      ListInvitationsApiResponse,
      ListInvitationsApiArg
    >({
      query: () => ({ url: `/me/invitations` }),
    }),
    acceptInvitation: build.mutation<
      AcceptInvitationApiResponse,
      AcceptInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/me/invitations/${encodeURIComponent(String(queryArg.inviteId))}/accept`,
        method: "POST",
      }),
    }),
    declineInvitation: build.mutation<
      DeclineInvitationApiResponse,
      DeclineInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/me/invitations/${encodeURIComponent(String(queryArg.inviteId))}/decline`,
        method: "POST",
      }),
    }),
    getOwnJoinRequest: build.query<
      GetOwnJoinRequestApiResponse,
      GetOwnJoinRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/me/join-requests/${encodeURIComponent(String(queryArg.joinRequestId))}`,
      }),
    }),
    withdrawJoinRequest: build.mutation<
      WithdrawJoinRequestApiResponse,
      WithdrawJoinRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/me/join-requests/${encodeURIComponent(String(queryArg.joinRequestId))}`,
        method: "DELETE",
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/me/notifications`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    markAllNotificationsRead: build.mutation<
      MarkAllNotificationsReadApiResponse,
      MarkAllNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/me/notifications/read`,
        method: "POST",
        body: queryArg.readMarker,
      }),
    }),
    markNotificationRead: build.mutation<
      MarkNotificationReadApiResponse,
      MarkNotificationReadApiArg
    >({
      query: (queryArg) => ({
        url: `/me/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
        method: "POST",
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
    deleteGroup: build.mutation<DeleteGroupApiResponse, DeleteGroupApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}`,
        method: "DELETE",
      }),
    }),
    listAccounts: build.query<ListAccountsApiResponse, ListAccountsApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/accounts`,
        params: {
          pendingIds: queryArg.pendingIds,
        },
      }),
    }),
    createAccount: build.mutation<
      CreateAccountApiResponse,
      CreateAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/accounts`,
        method: "POST",
        body: queryArg.createAccountRequest,
      }),
    }),
    updateAccount: build.mutation<
      UpdateAccountApiResponse,
      UpdateAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/accounts/${encodeURIComponent(String(queryArg.accountId))}`,
        method: "PUT",
        body: queryArg.updateAccountRequest,
      }),
    }),
    correctBalance: build.mutation<
      CorrectBalanceApiResponse,
      CorrectBalanceApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/accounts/${encodeURIComponent(String(queryArg.accountId))}/corrections`,
        method: "POST",
        body: queryArg.correctBalanceRequest,
      }),
    }),
    getAccountHistory: build.query<
      GetAccountHistoryApiResponse,
      GetAccountHistoryApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/accounts/${encodeURIComponent(String(queryArg.accountId))}/history`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listActivity: build.query<ListActivityApiResponse, ListActivityApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/activity`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getBillOverview: build.query<
      GetBillOverviewApiResponse,
      GetBillOverviewApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/bill-overview`,
        params: {
          pendingIds: queryArg.pendingIds,
        },
      }),
    }),
    listBills: build.query<ListBillsApiResponse, ListBillsApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/bills`,
        params: {
          type: queryArg["type"],
          isClosed: queryArg.isClosed,
          customerName: queryArg.customerName,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          pendingIds: queryArg.pendingIds,
        },
      }),
    }),
    listCategories: build.query<
      ListCategoriesApiResponse,
      ListCategoriesApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/categories`,
      }),
    }),
    createCategory: build.mutation<
      CreateCategoryApiResponse,
      CreateCategoryApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/categories`,
        method: "POST",
        body: queryArg.createCategoryRequest,
      }),
    }),
    updateCategory: build.mutation<
      UpdateCategoryApiResponse,
      UpdateCategoryApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/categories/${encodeURIComponent(String(queryArg.categoryId))}`,
        method: "PUT",
        body: queryArg.updateCategoryRequest,
      }),
    }),
    createClubCycle: build.mutation<
      CreateClubCycleApiResponse,
      CreateClubCycleApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/club-cycles`,
        method: "POST",
        body: queryArg.createClubCycleRequest,
      }),
    }),
    getClubCycle: build.query<GetClubCycleApiResponse, GetClubCycleApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/club-cycles/${encodeURIComponent(String(queryArg.cycleId))}`,
      }),
    }),
    createClubContribution: build.mutation<
      CreateClubContributionApiResponse,
      CreateClubContributionApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/club-cycles/${encodeURIComponent(String(queryArg.cycleId))}/contributions`,
        method: "POST",
        body: queryArg.clubContributionRequest,
      }),
    }),
    finishClubCycle: build.mutation<
      FinishClubCycleApiResponse,
      FinishClubCycleApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/club-cycles/${encodeURIComponent(String(queryArg.cycleId))}/finish`,
        method: "POST",
      }),
    }),
    createClubPayout: build.mutation<
      CreateClubPayoutApiResponse,
      CreateClubPayoutApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/club-cycles/${encodeURIComponent(String(queryArg.cycleId))}/payouts`,
        method: "POST",
        body: queryArg.clubPayoutRequest,
      }),
    }),
    swapClubSlots: build.mutation<
      SwapClubSlotsApiResponse,
      SwapClubSlotsApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/club-cycles/${encodeURIComponent(String(queryArg.cycleId))}/swaps`,
        method: "POST",
        body: queryArg.swapClubSlotsRequest,
      }),
    }),
    createCustomerPayment: build.mutation<
      CreateCustomerPaymentApiResponse,
      CreateCustomerPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/customer-payments`,
        method: "POST",
        body: queryArg.customerPaymentRequest,
      }),
    }),
    listEntries: build.query<ListEntriesApiResponse, ListEntriesApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/entries`,
        params: {
          search: queryArg.search,
          types: queryArg.types,
          accountId: queryArg.accountId,
          categoryId: queryArg.categoryId,
          isUncategorized: queryArg.isUncategorized,
          authorId: queryArg.authorId,
          from: queryArg["from"],
          to: queryArg.to,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createEntry: build.mutation<CreateEntryApiResponse, CreateEntryApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/entries`,
        method: "POST",
        body: queryArg.createEntryRequest,
      }),
    }),
    getEntry: build.query<GetEntryApiResponse, GetEntryApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/entries/${encodeURIComponent(String(queryArg.entryId))}`,
      }),
    }),
    updateEntry: build.mutation<UpdateEntryApiResponse, UpdateEntryApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/entries/${encodeURIComponent(String(queryArg.entryId))}`,
        method: "PUT",
        body: queryArg.entryChanges,
      }),
    }),
    cancelBill: build.mutation<CancelBillApiResponse, CancelBillApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/entries/${encodeURIComponent(String(queryArg.entryId))}/cancel`,
        method: "POST",
      }),
    }),
    createBillPayment: build.mutation<
      CreateBillPaymentApiResponse,
      CreateBillPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/entries/${encodeURIComponent(String(queryArg.entryId))}/payments`,
        method: "POST",
        body: queryArg.paymentRequest,
      }),
    }),
    addReceipt: build.mutation<AddReceiptApiResponse, AddReceiptApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/entries/${encodeURIComponent(String(queryArg.entryId))}/receipts/${encodeURIComponent(String(queryArg.receiptId))}`,
        method: "PUT",
        body: queryArg.photoUpload,
      }),
    }),
    removeReceipt: build.mutation<
      RemoveReceiptApiResponse,
      RemoveReceiptApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/entries/${encodeURIComponent(String(queryArg.entryId))}/receipts/${encodeURIComponent(String(queryArg.receiptId))}`,
        method: "DELETE",
      }),
    }),
    downloadAllRecords: build.query<
      DownloadAllRecordsApiResponse,
      DownloadAllRecordsApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/export`,
      }),
    }),
    getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/home`,
        params: {
          pendingIds: queryArg.pendingIds,
        },
      }),
    }),
    listInvites: build.query<ListInvitesApiResponse, ListInvitesApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/invites`,
      }),
    }),
    createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/invites`,
        method: "POST",
        body: queryArg.createInviteRequest,
      }),
    }),
    revokeInvite: build.mutation<RevokeInviteApiResponse, RevokeInviteApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/invites/${encodeURIComponent(String(queryArg.inviteId))}`,
        method: "DELETE",
      }),
    }),
    listJoinRequests: build.query<
      ListJoinRequestsApiResponse,
      ListJoinRequestsApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/join-requests`,
      }),
    }),
    approveJoinRequest: build.mutation<
      ApproveJoinRequestApiResponse,
      ApproveJoinRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/join-requests/${encodeURIComponent(String(queryArg.joinRequestId))}/approve`,
        method: "POST",
        body: queryArg.approval,
      }),
    }),
    denyJoinRequest: build.mutation<
      DenyJoinRequestApiResponse,
      DenyJoinRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/join-requests/${encodeURIComponent(String(queryArg.joinRequestId))}/deny`,
        method: "POST",
      }),
    }),
    leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/leave`,
        method: "POST",
      }),
    }),
    createLoanOffset: build.mutation<
      CreateLoanOffsetApiResponse,
      CreateLoanOffsetApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/loan-offsets`,
        method: "POST",
        body: queryArg.debtRequest,
      }),
    }),
    getLoans: build.query<GetLoansApiResponse, GetLoansApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/loans`,
        params: {
          pendingIds: queryArg.pendingIds,
        },
      }),
    }),
    createLoan: build.mutation<CreateLoanApiResponse, CreateLoanApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/loans`,
        method: "POST",
        body: queryArg.debtRequest,
      }),
    }),
    setMemberRole: build.mutation<
      SetMemberRoleApiResponse,
      SetMemberRoleApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/members/${encodeURIComponent(String(queryArg.personId))}`,
        method: "PUT",
        body: queryArg.roleRequest,
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/members/${encodeURIComponent(String(queryArg.personId))}`,
        method: "DELETE",
      }),
    }),
    setGroupMuted: build.mutation<
      SetGroupMutedApiResponse,
      SetGroupMutedApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/mute`,
        method: "PUT",
        body: queryArg.muteSetting,
      }),
    }),
    previewPayDates: build.query<
      PreviewPayDatesApiResponse,
      PreviewPayDatesApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/pay-dates`,
        params: {
          frequency: queryArg.frequency,
          startDate: queryArg.startDate,
          payRuleId: queryArg.payRuleId,
        },
      }),
    }),
    listPayHistory: build.query<
      ListPayHistoryApiResponse,
      ListPayHistoryApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/pay-history`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createPayRule: build.mutation<
      CreatePayRuleApiResponse,
      CreatePayRuleApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/pay-rules`,
        method: "POST",
        body: queryArg.createPayRuleRequest,
      }),
    }),
    updatePayRule: build.mutation<
      UpdatePayRuleApiResponse,
      UpdatePayRuleApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/pay-rules/${encodeURIComponent(String(queryArg.payRuleId))}`,
        method: "PUT",
        body: queryArg.updatePayRuleRequest,
      }),
    }),
    endPayRule: build.mutation<EndPayRuleApiResponse, EndPayRuleApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/pay-rules/${encodeURIComponent(String(queryArg.payRuleId))}`,
        method: "DELETE",
      }),
    }),
    confirmPayDay: build.mutation<
      ConfirmPayDayApiResponse,
      ConfirmPayDayApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/pay-rules/${encodeURIComponent(String(queryArg.payRuleId))}/confirm`,
        method: "POST",
        body: queryArg.confirmPayDayRequest,
      }),
    }),
    restorePayDay: build.mutation<
      RestorePayDayApiResponse,
      RestorePayDayApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/pay-rules/${encodeURIComponent(String(queryArg.payRuleId))}/restore`,
        method: "POST",
        body: queryArg.payDayRequest,
      }),
    }),
    skipPayDay: build.mutation<SkipPayDayApiResponse, SkipPayDayApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/pay-rules/${encodeURIComponent(String(queryArg.payRuleId))}/skip`,
        method: "POST",
        body: queryArg.payDayRequest,
      }),
    }),
    getPayroll: build.query<GetPayrollApiResponse, GetPayrollApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/payroll`,
      }),
    }),
    listPeople: build.query<ListPeopleApiResponse, ListPeopleApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/people`,
      }),
    }),
    createPerson: build.mutation<CreatePersonApiResponse, CreatePersonApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/people`,
        method: "POST",
        body: queryArg.createPersonRequest,
      }),
    }),
    renamePerson: build.mutation<RenamePersonApiResponse, RenamePersonApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/people/${encodeURIComponent(String(queryArg.personId))}`,
        method: "PUT",
        body: queryArg.renamePersonRequest,
      }),
    }),
    linkPerson: build.mutation<LinkPersonApiResponse, LinkPersonApiArg>({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/people/${encodeURIComponent(String(queryArg.personId))}/link`,
        method: "POST",
        body: queryArg.linkPersonRequest,
      }),
    }),
    getPersonLoans: build.query<
      GetPersonLoansApiResponse,
      GetPersonLoansApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/people/${encodeURIComponent(String(queryArg.personId))}/loans`,
        params: {
          otherPersonId: queryArg.otherPersonId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    previewProfitShare: build.query<
      PreviewProfitShareApiResponse,
      PreviewProfitShareApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/profit-share-preview`,
        params: {
          month: queryArg.month,
          amountCentavos: queryArg.amountCentavos,
          accountId: queryArg.accountId,
          rates: queryArg.rates,
        },
      }),
    }),
    listProfitShares: build.query<
      ListProfitSharesApiResponse,
      ListProfitSharesApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/profit-shares`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createProfitShare: build.mutation<
      CreateProfitShareApiResponse,
      CreateProfitShareApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/profit-shares`,
        method: "POST",
        body: queryArg.createProfitShareRequest,
      }),
    }),
    setQuickActions: build.mutation<
      SetQuickActionsApiResponse,
      SetQuickActionsApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/quick-actions`,
        method: "PUT",
        body: queryArg.quickActions,
      }),
    }),
    getReceiptPhoto: build.query<
      GetReceiptPhotoApiResponse,
      GetReceiptPhotoApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/receipts/${encodeURIComponent(String(queryArg.receiptId))}/photo`,
      }),
    }),
    getReceiptThumbnail: build.query<
      GetReceiptThumbnailApiResponse,
      GetReceiptThumbnailApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/receipts/${encodeURIComponent(String(queryArg.receiptId))}/thumbnail`,
      }),
    }),
    createRepayment: build.mutation<
      CreateRepaymentApiResponse,
      CreateRepaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/repayments`,
        method: "POST",
        body: queryArg.debtRequest,
      }),
    }),
    listRepeatingBills: build.query<
      ListRepeatingBillsApiResponse,
      ListRepeatingBillsApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/repeating-bills`,
      }),
    }),
    updateRepeatingBill: build.mutation<
      UpdateRepeatingBillApiResponse,
      UpdateRepeatingBillApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/repeating-bills/${encodeURIComponent(String(queryArg.repeatingBillId))}`,
        method: "PUT",
        body: queryArg.repeatingBillChanges,
      }),
    }),
    stopRepeatingBill: build.mutation<
      StopRepeatingBillApiResponse,
      StopRepeatingBillApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/repeating-bills/${encodeURIComponent(String(queryArg.repeatingBillId))}`,
        method: "DELETE",
      }),
    }),
    getMonthReport: build.query<
      GetMonthReportApiResponse,
      GetMonthReportApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/reports`,
        params: {
          month: queryArg.month,
        },
      }),
    }),
    downloadMonthPdf: build.query<
      DownloadMonthPdfApiResponse,
      DownloadMonthPdfApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/reports/pdf`,
        params: {
          month: queryArg.month,
          language: queryArg.language,
        },
      }),
    }),
    downloadMonthWorkbook: build.query<
      DownloadMonthWorkbookApiResponse,
      DownloadMonthWorkbookApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/reports/xlsx`,
        params: {
          month: queryArg.month,
          language: queryArg.language,
        },
      }),
    }),
    getSavingsClub: build.query<
      GetSavingsClubApiResponse,
      GetSavingsClubApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/savings-club`,
        params: {
          pendingIds: queryArg.pendingIds,
        },
      }),
    }),
    getShareableProfit: build.query<
      GetShareableProfitApiResponse,
      GetShareableProfitApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/shareable-profit`,
        params: {
          month: queryArg.month,
        },
      }),
    }),
    listSpendingLimits: build.query<
      ListSpendingLimitsApiResponse,
      ListSpendingLimitsApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/spending-limits`,
        params: {
          month: queryArg.month,
        },
      }),
    }),
    setSpendingLimit: build.mutation<
      SetSpendingLimitApiResponse,
      SetSpendingLimitApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/spending-limits/${encodeURIComponent(String(queryArg.categoryId))}`,
        method: "PUT",
        body: queryArg.setSpendingLimitRequest,
      }),
    }),
    removeSpendingLimit: build.mutation<
      RemoveSpendingLimitApiResponse,
      RemoveSpendingLimitApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/spending-limits/${encodeURIComponent(String(queryArg.categoryId))}`,
        method: "DELETE",
      }),
    }),
    listSuggestions: build.query<
      ListSuggestionsApiResponse,
      ListSuggestionsApiArg
    >({
      query: (queryArg) => ({
        url: `/spaces/${encodeURIComponent(String(queryArg.spaceId))}/suggestions`,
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
export type UndoEntryApiResponse = unknown;
export type UndoEntryApiArg = {
  /** The entry's space. Without it, an id that the server does not know is 404. */
  spaceId?: string;
  entryId: string;
};
export type ReverseEntryApiResponse =
  /** status 200 undefined */ PostingResponse;
export type ReverseEntryApiArg = {
  /** The entry's space. Without it, an id that the server does not know is 404. */
  spaceId?: string;
  entryId: string;
  reverseEntryRequest: ReverseEntryRequest;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type PreviewInviteApiResponse =
  /** status 200 undefined */ InvitePreview;
export type PreviewInviteApiArg = {
  token: string;
};
export type AcceptInviteApiResponse = /** status 200 undefined */ Acceptance;
export type AcceptInviteApiArg = {
  token: string;
};
export type GetInvitePageApiResponse = /** status 200 undefined */ string;
export type GetInvitePageApiArg = {
  token: string;
};
export type OpenLiveSocketApiResponse = unknown;
export type OpenLiveSocketApiArg = {
  liveAuthentication: LiveAuthentication;
};
export type GetMeApiResponse = /** status 200 undefined */ User;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = {
  /** Comma-separated person ids: one candidate for each group that needs a successor. */
  successorIds?: string;
};
export type UpdateMeApiResponse = /** status 200 undefined */ User;
export type UpdateMeApiArg = {
  profileUpdate: ProfileUpdate;
};
export type GetAlertsApiResponse = /** status 200 undefined */ Alerts;
export type GetAlertsApiArg = void;
export type GetDeletionPlanApiResponse =
  /** status 200 undefined */ GroupDeletionPlan[];
export type GetDeletionPlanApiArg = void;
export type ListInvitationsApiResponse =
  /** status 200 undefined */ Invitations;
export type ListInvitationsApiArg = void;
export type AcceptInvitationApiResponse =
  /** status 200 undefined */ Acceptance;
export type AcceptInvitationApiArg = {
  inviteId: string;
};
export type DeclineInvitationApiResponse = unknown;
export type DeclineInvitationApiArg = {
  inviteId: string;
};
export type GetOwnJoinRequestApiResponse =
  /** status 200 undefined */ OwnJoinRequest;
export type GetOwnJoinRequestApiArg = {
  joinRequestId: string;
};
export type WithdrawJoinRequestApiResponse = unknown;
export type WithdrawJoinRequestApiArg = {
  joinRequestId: string;
};
export type ListNotificationsApiResponse =
  /** status 200 undefined */ InboxPage;
export type ListNotificationsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = {
  readMarker: ReadMarker;
};
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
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
export type DeleteGroupApiResponse = unknown;
export type DeleteGroupApiArg = {
  spaceId: string;
};
export type ListAccountsApiResponse = /** status 200 undefined */ AccountList;
export type ListAccountsApiArg = {
  spaceId: string;
  /** Up to 100 comma-separated client ids of postings and accounts that the app has queued. */
  pendingIds?: string;
};
export type CreateAccountApiResponse = /** status 200 undefined */ Account;
export type CreateAccountApiArg = {
  spaceId: string;
  createAccountRequest: CreateAccountRequest;
};
export type UpdateAccountApiResponse = /** status 200 undefined */ Account;
export type UpdateAccountApiArg = {
  spaceId: string;
  accountId: string;
  updateAccountRequest: UpdateAccountRequest;
};
export type CorrectBalanceApiResponse =
  /** status 200 undefined */ PostingResponse;
export type CorrectBalanceApiArg = {
  spaceId: string;
  accountId: string;
  correctBalanceRequest: CorrectBalanceRequest;
};
export type GetAccountHistoryApiResponse =
  /** status 200 undefined */ AccountHistory;
export type GetAccountHistoryApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 200, 50 by default. */
  limit?: number;
  spaceId: string;
  accountId: string;
};
export type ListActivityApiResponse = /** status 200 undefined */ ActivityPage;
export type ListActivityApiArg = {
  spaceId: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};
export type GetBillOverviewApiResponse =
  /** status 200 undefined */ BillOverview;
export type GetBillOverviewApiArg = {
  spaceId: string;
  /** Up to 100 comma-separated client ids of postings and accounts that the app has queued. */
  pendingIds?: string;
};
export type ListBillsApiResponse = /** status 200 undefined */ BillList;
export type ListBillsApiArg = {
  spaceId: string;
  /** `bill` by default. */
  type?: BillType;
  /** Lists the paid and cancelled ones in place of the unpaid ones. */
  isClosed?: boolean;
  /** Lists this customer's unpaid receivables. Case, accents and spacing are ignored. */
  customerName?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 200, 50 by default. */
  limit?: number;
  /** Up to 100 comma-separated client ids of postings and accounts that the app has queued. */
  pendingIds?: string;
};
export type ListCategoriesApiResponse = /** status 200 undefined */ Category[];
export type ListCategoriesApiArg = {
  spaceId: string;
};
export type CreateCategoryApiResponse = /** status 200 undefined */ Category;
export type CreateCategoryApiArg = {
  spaceId: string;
  createCategoryRequest: CreateCategoryRequest;
};
export type UpdateCategoryApiResponse = /** status 200 undefined */ Category;
export type UpdateCategoryApiArg = {
  spaceId: string;
  categoryId: string;
  updateCategoryRequest: UpdateCategoryRequest;
};
export type CreateClubCycleApiResponse = unknown;
export type CreateClubCycleApiArg = {
  spaceId: string;
  createClubCycleRequest: CreateClubCycleRequest;
};
export type GetClubCycleApiResponse = /** status 200 undefined */ ClubCycle;
export type GetClubCycleApiArg = {
  spaceId: string;
  cycleId: string;
};
export type CreateClubContributionApiResponse =
  /** status 200 undefined */ PostingResponse;
export type CreateClubContributionApiArg = {
  spaceId: string;
  cycleId: string;
  clubContributionRequest: ClubContributionRequest;
};
export type FinishClubCycleApiResponse = unknown;
export type FinishClubCycleApiArg = {
  spaceId: string;
  cycleId: string;
};
export type CreateClubPayoutApiResponse =
  /** status 200 undefined */ PostingResponse;
export type CreateClubPayoutApiArg = {
  spaceId: string;
  cycleId: string;
  clubPayoutRequest: ClubPayoutRequest;
};
export type SwapClubSlotsApiResponse = unknown;
export type SwapClubSlotsApiArg = {
  spaceId: string;
  cycleId: string;
  swapClubSlotsRequest: SwapClubSlotsRequest;
};
export type CreateCustomerPaymentApiResponse =
  /** status 200 undefined */ PostingResponse;
export type CreateCustomerPaymentApiArg = {
  spaceId: string;
  customerPaymentRequest: CustomerPaymentRequest;
};
export type ListEntriesApiResponse = /** status 200 undefined */ EntryPage;
export type ListEntriesApiArg = {
  spaceId: string;
  /** Text in the note, the counterparty or a party's name, ignoring case and accents; or an amount. */
  search?: string;
  /** Comma-separated entry types. */
  types?: string;
  /** The totals then count only this account's part of a split entry. */
  accountId?: string;
  categoryId?: string;
  /** Only entries with no category. */
  isUncategorized?: boolean;
  /** A person id. */
  authorId?: string;
  /** The first date, inclusive. */
  from?: string;
  /** The last date, inclusive. */
  to?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 200, 50 by default. */
  limit?: number;
};
export type CreateEntryApiResponse =
  /** status 200 undefined */ PostingResponse;
export type CreateEntryApiArg = {
  spaceId: string;
  createEntryRequest: CreateEntryRequest;
};
export type GetEntryApiResponse = /** status 200 undefined */ EntryDetail;
export type GetEntryApiArg = {
  spaceId: string;
  entryId: string;
};
export type UpdateEntryApiResponse = /** status 200 undefined */ EntryDetail;
export type UpdateEntryApiArg = {
  spaceId: string;
  entryId: string;
  entryChanges: EntryChanges;
};
export type CancelBillApiResponse = unknown;
export type CancelBillApiArg = {
  spaceId: string;
  entryId: string;
};
export type CreateBillPaymentApiResponse =
  /** status 200 undefined */ PostingResponse;
export type CreateBillPaymentApiArg = {
  spaceId: string;
  entryId: string;
  paymentRequest: PaymentRequest;
};
export type AddReceiptApiResponse = unknown;
export type AddReceiptApiArg = {
  spaceId: string;
  entryId: string;
  receiptId: string;
  photoUpload: PhotoUpload;
};
export type RemoveReceiptApiResponse = unknown;
export type RemoveReceiptApiArg = {
  spaceId: string;
  entryId: string;
  receiptId: string;
};
export type DownloadAllRecordsApiResponse = /** status 200 The archive */ Blob;
export type DownloadAllRecordsApiArg = {
  spaceId: string;
};
export type GetHomeApiResponse = /** status 200 undefined */ Home;
export type GetHomeApiArg = {
  spaceId: string;
  /** Up to 100 comma-separated client ids of postings and accounts that the app has queued. */
  pendingIds?: string;
};
export type ListInvitesApiResponse = /** status 200 undefined */ Invite[];
export type ListInvitesApiArg = {
  spaceId: string;
};
export type CreateInviteApiResponse = /** status 200 undefined */ Invite;
export type CreateInviteApiArg = {
  spaceId: string;
  createInviteRequest: CreateInviteRequest;
};
export type RevokeInviteApiResponse = unknown;
export type RevokeInviteApiArg = {
  spaceId: string;
  inviteId: string;
};
export type ListJoinRequestsApiResponse =
  /** status 200 undefined */ JoinRequest[];
export type ListJoinRequestsApiArg = {
  spaceId: string;
};
export type ApproveJoinRequestApiResponse = unknown;
export type ApproveJoinRequestApiArg = {
  spaceId: string;
  joinRequestId: string;
  approval: Approval;
};
export type DenyJoinRequestApiResponse = unknown;
export type DenyJoinRequestApiArg = {
  spaceId: string;
  joinRequestId: string;
};
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
  spaceId: string;
};
export type CreateLoanOffsetApiResponse =
  /** status 200 undefined */ PostingResponse;
export type CreateLoanOffsetApiArg = {
  spaceId: string;
  debtRequest: DebtRequest;
};
export type GetLoansApiResponse = /** status 200 undefined */ LoanOverview;
export type GetLoansApiArg = {
  spaceId: string;
  /** Up to 100 comma-separated client ids of postings and accounts that the app has queued. */
  pendingIds?: string;
};
export type CreateLoanApiResponse = /** status 200 undefined */ PostingResponse;
export type CreateLoanApiArg = {
  spaceId: string;
  debtRequest: DebtRequest;
};
export type SetMemberRoleApiResponse = unknown;
export type SetMemberRoleApiArg = {
  spaceId: string;
  personId: string;
  roleRequest: RoleRequest;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  spaceId: string;
  personId: string;
};
export type SetGroupMutedApiResponse = unknown;
export type SetGroupMutedApiArg = {
  spaceId: string;
  muteSetting: MuteSetting;
};
export type PreviewPayDatesApiResponse =
  /** status 200 undefined */ PayDatesPreview;
export type PreviewPayDatesApiArg = {
  spaceId: string;
  frequency: Frequency;
  startDate: string;
  /** The rule being changed. Dates up to its last confirmed or skipped pay day are left out. */
  payRuleId?: string;
};
export type ListPayHistoryApiResponse = /** status 200 undefined */ PayHistory;
export type ListPayHistoryApiArg = {
  spaceId: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 200, 50 by default. */
  limit?: number;
};
export type CreatePayRuleApiResponse = unknown;
export type CreatePayRuleApiArg = {
  spaceId: string;
  createPayRuleRequest: CreatePayRuleRequest;
};
export type UpdatePayRuleApiResponse = unknown;
export type UpdatePayRuleApiArg = {
  spaceId: string;
  payRuleId: string;
  updatePayRuleRequest: UpdatePayRuleRequest;
};
export type EndPayRuleApiResponse = unknown;
export type EndPayRuleApiArg = {
  spaceId: string;
  payRuleId: string;
};
export type ConfirmPayDayApiResponse =
  /** status 200 undefined */ PostingResponse;
export type ConfirmPayDayApiArg = {
  spaceId: string;
  payRuleId: string;
  confirmPayDayRequest: ConfirmPayDayRequest;
};
export type RestorePayDayApiResponse = unknown;
export type RestorePayDayApiArg = {
  spaceId: string;
  payRuleId: string;
  payDayRequest: PayDayRequest;
};
export type SkipPayDayApiResponse = unknown;
export type SkipPayDayApiArg = {
  spaceId: string;
  payRuleId: string;
  payDayRequest: PayDayRequest;
};
export type GetPayrollApiResponse = /** status 200 undefined */ Payroll;
export type GetPayrollApiArg = {
  spaceId: string;
};
export type ListPeopleApiResponse = /** status 200 undefined */ Person[];
export type ListPeopleApiArg = {
  spaceId: string;
};
export type CreatePersonApiResponse = /** status 200 undefined */ Person;
export type CreatePersonApiArg = {
  spaceId: string;
  createPersonRequest: CreatePersonRequest;
};
export type RenamePersonApiResponse = /** status 200 undefined */ Person;
export type RenamePersonApiArg = {
  spaceId: string;
  personId: string;
  renamePersonRequest: RenamePersonRequest;
};
export type LinkPersonApiResponse = /** status 200 undefined */ Person;
export type LinkPersonApiArg = {
  spaceId: string;
  personId: string;
  linkPersonRequest: LinkPersonRequest;
};
export type GetPersonLoansApiResponse = /** status 200 undefined */ PersonLoans;
export type GetPersonLoansApiArg = {
  /** The other party. The default is the space. */
  otherPersonId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 200, 50 by default. */
  limit?: number;
  spaceId: string;
  personId: string;
};
export type PreviewProfitShareApiResponse =
  /** status 200 undefined */ ProfitSharePreview;
export type PreviewProfitShareApiArg = {
  spaceId: string;
  month: string;
  amountCentavos: number;
  /** The paying account. */
  accountId: string;
  /** Comma-separated basis points, one for each partner, that total 10000. */
  rates: string;
};
export type ListProfitSharesApiResponse =
  /** status 200 undefined */ ProfitSharePage;
export type ListProfitSharesApiArg = {
  spaceId: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size: 1 to 200, 50 by default. */
  limit?: number;
};
export type CreateProfitShareApiResponse =
  /** status 200 undefined */ PostingResponse;
export type CreateProfitShareApiArg = {
  spaceId: string;
  createProfitShareRequest: CreateProfitShareRequest;
};
export type SetQuickActionsApiResponse =
  /** status 200 undefined */ QuickActions;
export type SetQuickActionsApiArg = {
  spaceId: string;
  quickActions: QuickActions;
};
export type GetReceiptPhotoApiResponse = /** status 200 undefined */ Jpeg;
export type GetReceiptPhotoApiArg = {
  spaceId: string;
  receiptId: string;
};
export type GetReceiptThumbnailApiResponse = /** status 200 undefined */ Jpeg;
export type GetReceiptThumbnailApiArg = {
  spaceId: string;
  receiptId: string;
};
export type CreateRepaymentApiResponse =
  /** status 200 undefined */ PostingResponse;
export type CreateRepaymentApiArg = {
  spaceId: string;
  debtRequest: DebtRequest;
};
export type ListRepeatingBillsApiResponse =
  /** status 200 undefined */ RepeatingBill[];
export type ListRepeatingBillsApiArg = {
  spaceId: string;
};
export type UpdateRepeatingBillApiResponse = unknown;
export type UpdateRepeatingBillApiArg = {
  spaceId: string;
  repeatingBillId: string;
  repeatingBillChanges: RepeatingBillChanges;
};
export type StopRepeatingBillApiResponse = unknown;
export type StopRepeatingBillApiArg = {
  spaceId: string;
  repeatingBillId: string;
};
export type GetMonthReportApiResponse =
  /** status 200 The month's figures */ MonthReport;
export type GetMonthReportApiArg = {
  spaceId: string;
  /** `YYYY-MM`. The default is the space's current month. */
  month?: string;
};
export type DownloadMonthPdfApiResponse = /** status 200 The statement */ Blob;
export type DownloadMonthPdfApiArg = {
  spaceId: string;
  /** `YYYY-MM`. The default is the space's current month. */
  month?: string;
  /** The language of the file's labels. The default is English. */
  language?: "en" | "fil";
};
export type DownloadMonthWorkbookApiResponse =
  /** status 200 The workbook */ Blob;
export type DownloadMonthWorkbookApiArg = {
  spaceId: string;
  /** `YYYY-MM`. The default is the space's current month. */
  month?: string;
  /** The language of the file's labels. The default is English. */
  language?: "en" | "fil";
};
export type GetSavingsClubApiResponse = /** status 200 undefined */ SavingsClub;
export type GetSavingsClubApiArg = {
  spaceId: string;
  /** Up to 100 comma-separated client ids of postings and accounts that the app has queued. */
  pendingIds?: string;
};
export type GetShareableProfitApiResponse =
  /** status 200 undefined */ ShareableProfit;
export type GetShareableProfitApiArg = {
  spaceId: string;
  /** `YYYY-MM`. The default is the space's current month. */
  month?: string;
};
export type ListSpendingLimitsApiResponse =
  /** status 200 In category order */ SpendingLimit[];
export type ListSpendingLimitsApiArg = {
  spaceId: string;
  /** `YYYY-MM`. The default is the space's current month. */
  month?: string;
};
export type SetSpendingLimitApiResponse = unknown;
export type SetSpendingLimitApiArg = {
  spaceId: string;
  categoryId: string;
  setSpendingLimitRequest: SetSpendingLimitRequest;
};
export type RemoveSpendingLimitApiResponse = unknown;
export type RemoveSpendingLimitApiArg = {
  spaceId: string;
  categoryId: string;
};
export type ListSuggestionsApiResponse =
  /** status 200 undefined */ Suggestions;
export type ListSuggestionsApiArg = {
  spaceId: string;
};
export type ListTimeZonesApiResponse =
  /** status 200 undefined */ TimeZoneOption[];
export type ListTimeZonesApiArg = void;
export type CodeResponse = {
  resendAfterSeconds: number;
};
export type Centavos = number;
export type UnansweredBalanceCount = {
  accountId: string;
  accountName: string;
  countDate: string;
};
export type BasisPoints = number;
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
    }
  | {
      code: "name_taken";
    }
  | {
      accountId: string;
      accountName: string;
      code: "account_archived";
    }
  | {
      balanceCentavos: Centavos;
      code: "account_not_empty";
    }
  | {
      accountId: string;
      accountName: string;
      balanceCentavos: Centavos;
      code: "insufficient_funds";
      /** What the posting takes from the account. */
      requiredCentavos: Centavos;
    }
  | {
      code: "split_mismatch";
      /** Negative when the lines exceed the amount. */
      unassignedCentavos: Centavos;
    }
  | {
      code: "date_in_future";
      latestDate: string;
    }
  | {
      accounts: UnansweredBalanceCount[];
      code: "balance_count_answer_required";
    }
  | {
      code: "undo_expired";
    }
  | {
      code: "entry_has_dependents";
    }
  | {
      code: "bill_has_payments";
      paymentEntryId: string;
    }
  | {
      code: "already_reversed";
    }
  | {
      code: "entry_not_reversible";
    }
  | {
      code: "entry_not_editable";
    }
  | {
      code: "too_many_receipts";
      limit: number;
    }
  | {
      code: "payment_exceeds_unpaid";
      unpaidCentavos: Centavos;
    }
  | {
      code: "payment_settles_too_many";
      maximumCentavos: Centavos;
    }
  | {
      code: "bill_already_paid";
    }
  | {
      code: "bill_not_open";
    }
  | {
      code: "repayment_exceeds_debt";
      outstandingCentavos: Centavos;
    }
  | {
      code: "loan_has_repayments";
      repaymentCentavos: Centavos;
      repaymentDate: string;
      repaymentEntryId: string;
      repaymentNote: string;
    }
  | {
      code: "start_date_too_early";
      earliestDate: string;
    }
  | {
      code: "pay_rule_ended";
    }
  | {
      code: "pay_day_not_due";
    }
  | {
      code: "earlier_pay_day_open";
      payDate: string;
    }
  | {
      code: "pay_changed";
      grossCentavos: Centavos;
    }
  | {
      code: "rate_total_mismatch";
      totalBasisPoints: BasisPoints;
    }
  | {
      code: "club_cycle_active";
    }
  | {
      code: "club_cycle_finished";
    }
  | {
      code: "club_order_changed";
    }
  | {
      code: "contribution_exceeds_cycle";
      remainingCentavos: Centavos;
    }
  | {
      code: "round_paid_out";
      roundNumber: number;
    }
  | {
      code: "earlier_round_open";
      roundNumber: number;
    }
  | {
      code: "last_manager";
    }
  | {
      code: "group_has_members";
    }
  | {
      code: "already_member";
    }
  | {
      code: "invite_invalid";
    }
  | {
      code: "invite_for_other_email";
    }
  | {
      code: "nickname_required";
    }
  | {
      code: "person_has_account";
    }
  | {
      code: "link_conflict";
    }
  | {
      code: "successor_required";
      spaceId: string;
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
export type PersonSummary = {
  id: string;
  name: string;
  /** Relative to the API's address. The request for it needs the bearer token. */
  photoUrl: string | null;
};
export type CategorySummary = {
  icon: string;
  id: string;
  name: string;
};
export type Direction = "in" | "out";
export type AccountKind = "cash" | "bank" | "ewallet" | "credit";
export type AccountSummary = {
  id: string;
  kind: AccountKind;
  name: string;
};
export type EntryLine = {
  account: AccountSummary | null;
  amountCentavos: Centavos;
  coveredBy: PersonSummary | null;
  direction: Direction;
  /** True for a covered line that need not be paid back. */
  isWaived: boolean;
};
export type Receipt = {
  id: string;
  photoUrl: string;
  thumbnailUrl: string;
};
export type EntryStatus =
  "posted" | "open" | "partially_paid" | "paid" | "cancelled" | "reversed";
export type EntryType =
  | "sale"
  | "income"
  | "expense"
  | "payroll"
  | "transfer"
  | "bill"
  | "receivable"
  | "loan"
  | "repayment"
  | "profit_share"
  | "adjustment";
export type EntrySummary = {
  /** Always positive. */
  amountCentavos: Centavos;
  author: PersonSummary;
  borrower: PersonSummary | null;
  category: CategorySummary | null;
  counterparty: string | null;
  createdAt: string;
  date: string;
  direction: Direction | null;
  dueDate: string | null;
  id: string;
  /** True for an adjustment that cancels money which a balance count already included. */
  isBalanceCountOffset: boolean;
  lender: PersonSummary | null;
  lines: EntryLine[];
  note: string;
  /** Of a bill or receivable: the sum of its payments. */
  paidCentavos: Centavos;
  /** The bill or receivable that this entry pays. */
  parentEntryId: string | null;
  person: PersonSummary | null;
  /** Shared by the entries that were saved together. */
  postingId: string;
  /** Oldest first, at most 3. */
  receipts: Receipt[];
  /** Set on a mirror: the entry that it reverses. */
  reversedEntryId: string | null;
  status: EntryStatus;
  type: EntryType;
  version: number;
};
export type PostingResponse = {
  /** The first has the client id; linked loans and balance count offsets come last. */
  entries: EntrySummary[];
  /** The client id. `DELETE /entries/{id}` undoes the posting. */
  id: string;
  /** True when the posting was undone before this request, which then wrote nothing. */
  isUndone: boolean;
};
export type BalanceCountAnswer = {
  accountId: string;
  /** Whether the counted balance already included this money. */
  included: boolean;
};
export type PostingOptions = {
  /** Accepts the posting even if it takes an account below zero. */
  allowOverdraft?: boolean;
  /** Required for each account with a balance count that the entry predates. */
  balanceCountAnswers?: BalanceCountAnswer[];
  /** The time elapsed since the user tapped Save. A correction made during that time already
    includes the posting's money. */
  queuedForMs?: number;
};
export type ReverseEntryRequest = PostingOptions & {
  /** The client id, which becomes the first mirror's id. */
  id: string;
};
export type InvitePreview = {
  groupName: string;
  inviterName: string;
  /** Whether accepting creates a join request instead of a membership. */
  needsApproval: boolean;
  /** Set only when the caller is already a member. */
  spaceId: string | null;
};
export type Acceptance =
  | {
      outcome: "joined";
      spaceId: string;
    }
  | {
      joinRequestId: string;
      outcome: "requested";
    };
export type LiveEvent =
  | {
      type: "stale";
    }
  | {
      spaceId: string;
      type: "space_changed";
    }
  | {
      type: "heartbeat";
    };
export type LiveAuthentication = {
  token: string;
};
export type Nickname = string;
export type TimeZoneName = string;
export type ProfileUpdate = {
  language?: Language | null;
  nickname?: Nickname | null;
  timeZone?: TimeZoneName | null;
};
export type InboxClubPayment = {
  isPayout: boolean;
  /** Whose contribution it is, or who receives the payout. */
  personName: string;
};
export type JoinRequestStatus = "pending" | "approved" | "denied";
export type Role = "view" | "add" | "manage";
export type ReminderKind =
  | "bill"
  | "receivable"
  | "loan_to_pay"
  | "loan_to_collect"
  | "pay_day"
  | "club_contribution";
export type Reminder = {
  amountCentavos: Centavos | null;
  dueDate: string;
  /** The bill, receivable or loan. */
  entryId: string | null;
  /** 09:00 on `dueDate` in the recipient's time zone. */
  fireAt: string;
  /** Null in Personal. */
  groupName: string | null;
  /** Stable for a recipient, subject and due date. Once sent, it is also the notification's id. */
  id: string;
  kind: ReminderKind;
  note: string | null;
  /** The other party of a loan, or who is to be paid. Null for the recipient and the space. */
  personName: string | null;
  spaceId: string;
};
export type InboxSubject =
  | {
      amountCentavos: Centavos;
      author: PersonSummary;
      clubPayment: InboxClubPayment | null;
      entryId: string;
      entryType: EntryType;
      isReversal: boolean;
      kind: "entry";
      note: string;
    }
  | {
      inviteId: string;
      inviterName: string;
      kind: "invitation";
    }
  | {
      kind: "invite_accepted";
      person: PersonSummary;
    }
  | {
      email: string;
      joinRequestId: string;
      kind: "join_request";
      name: string;
      status: JoinRequestStatus;
      suggestedRole: Role;
    }
  | {
      kind: "join_approved";
    }
  | {
      joinRequestId: string;
      kind: "join_denied";
    }
  | {
      kind: "reminder";
      reminder: Reminder;
    };
export type InboxItem = {
  createdAt: string;
  /** Null in Personal. */
  groupName: string | null;
  id: string;
  isRead: boolean;
  /** Grows with each notification. */
  sequence: number;
  /** Null when the reader is not a member: for an invitation and a denied request. */
  spaceId: string | null;
  subject: InboxSubject;
};
export type Alert = {
  /** The author's person id for entries, and the item's id otherwise. */
  id: string;
  itemCount: number;
  latestItem: InboxItem;
};
export type Alerts = {
  /** The newest 100 unread notifications as alerts, newest first. */
  alerts: Alert[];
  mutedSpaceIds: string[];
  /** At most 100. */
  unreadCount: number;
  /** The nearest 50, soonest first. */
  upcomingReminders: Reminder[];
};
export type GroupOutcome = "leave" | "needs_successor" | "delete";
export type GroupDeletionPlan = {
  /** The possible successors. Empty unless `outcome` is `needs_successor`. */
  candidates: PersonSummary[];
  name: string;
  outcome: GroupOutcome;
  spaceId: string;
};
export type Invitation = {
  groupName: string;
  id: string;
  inviterName: string;
};
export type WaitingJoinRequest = {
  groupName: string;
  id: string;
};
export type Invitations = {
  invitations: Invitation[];
  /** The caller's requests that wait for a manager. */
  joinRequests: WaitingJoinRequest[];
};
export type OwnJoinRequest = {
  /** Set once the request is approved. */
  spaceId: string | null;
  status: JoinRequestStatus;
};
export type InboxPage = {
  items: InboxItem[];
  nextCursor: string | null;
};
export type ReadMarker = {
  /** The `sequence` of the newest notification that the user has seen. Later ones stay unread. */
  throughSequence: number;
};
export type PhotoUpload = {
  /** A JPEG, PNG or WebP file of at most 8 MiB and 16 megapixels. */
  photo: Blob;
};
export type Jpeg = Blob;
export type SpaceKind = "personal" | "group";
export type GroupPurpose = "business" | "family" | "friends" | "savings_club";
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
export type Account = {
  /** Signed: negative when a card is owed or another account is overdrawn. */
  balanceCentavos: Centavos;
  id: string;
  isArchived: boolean;
  kind: AccountKind;
  /** The date of the latest balance count. An earlier entry needs a balance count answer. */
  lastCountDate: string;
  name: string;
  /** Signed, like the balance. */
  openingBalanceCentavos: Centavos;
  openingDate: string;
  version: number;
};
export type AccountList = {
  /** Oldest first, archived ones included. */
  accounts: Account[];
  /** The `pendingIds` that these balances already include. */
  includedPendingIds: string[];
};
export type CreateAccountRequest = {
  /** The client id. A retry with the same content returns the same account. */
  id: string;
  kind: AccountKind;
  name: Name;
  /** The actual balance. For a card: the amount owed, negative when it is in credit. */
  openingBalanceCentavos: Centavos;
  /** The date of that balance; today by default. */
  openingDate?: string | null;
};
export type UpdateAccountRequest = {
  /** Archiving needs a zero balance. */
  isArchived: boolean;
  name: Name;
  /** The version that the edit is based on. */
  version: number;
};
export type Note = string;
export type CorrectBalanceRequest = PostingOptions & {
  /** The counted balance. For a card: the amount owed, negative when it is in credit. */
  actualBalanceCentavos: Centavos;
  /** The client id. */
  id: string;
  reason: Note;
};
export type AccountHistoryItem = {
  /** The balance after the entry. */
  balanceCentavos: Centavos;
  entry: EntrySummary;
  /** What the entry added to this account; negative for money out. */
  netCentavos: Centavos;
};
export type AccountHistory = {
  account: Account;
  /** Newest first. The oldest follows the opening balance. */
  items: AccountHistoryItem[];
  nextCursor: string | null;
};
export type ActivityEntry = {
  amountCentavos: Centavos;
  id: string;
  note: string;
};
export type ActivityKind =
  | "joined"
  | "role_changed"
  | "removed"
  | "left"
  | "account_deleted"
  | "person_linked"
  | "balance_corrected"
  | "entry_reversed"
  | "entry_cancelled";
export type ActivityEvent = {
  /** Who did it. For `joined`, the manager who invited or approved the person. */
  actor: PersonSummary;
  entry: ActivityEntry | null;
  id: string;
  kind: ActivityKind;
  occurredAt: string;
  person: PersonSummary | null;
  role: Role | null;
};
export type ActivityPage = {
  events: ActivityEvent[];
  nextCursor: string | null;
};
export type Frequency = "weekly" | "semimonthly" | "monthly";
export type Bill = {
  entry: EntrySummary;
  frequency: Frequency | null;
};
export type BillPage = {
  bills: Bill[];
  nextCursor: string | null;
};
export type UnpaidBills = BillPage & {
  unpaidCentavos: Centavos;
  unpaidCount: number;
};
export type Customer = {
  /** As written on their oldest unpaid receivable. */
  name: string;
  /** The date of their oldest unpaid receivable. */
  oldestDate: string;
  unpaidCentavos: Centavos;
  unpaidCount: number;
};
export type BillOverview = {
  bill: UnpaidBills;
  /** The 300 names with the largest unpaid totals, largest first. */
  customers: Customer[];
  /** The `pendingIds` that these figures already include. */
  includedPendingIds: string[];
  receivable: UnpaidBills;
};
export type BillList = BillPage & {
  /** The `pendingIds` that the paid amounts already include. */
  includedPendingIds: string[];
};
export type BillType = "bill" | "receivable";
export type CategoryKind = "sale" | "income" | "expense";
export type Category = {
  /** A Material Design Icons name. */
  icon: string;
  id: string;
  isArchived: boolean;
  kind: CategoryKind;
  name: string;
  version: number;
};
export type CategoryIcon = string;
export type CreateCategoryRequest = {
  icon: CategoryIcon;
  /** The client id. A retry with the same content returns the same category. */
  id: string;
  kind: CategoryKind;
  name: Name;
};
export type UpdateCategoryRequest = {
  icon: CategoryIcon;
  isArchived: boolean;
  name: Name;
  /** The version that the edit is based on. */
  version: number;
};
export type Amount = number;
export type ClubOrderMethod = "chosen" | "drawn";
export type CreateClubCycleRequest = {
  /** For each slot in each round. */
  contributionCentavos: Amount;
  frequency: Frequency;
  /** The client id. A retry with the same content adds nothing and draws no new lot. */
  id: string;
  orderMethod: ClubOrderMethod;
  /** The holder of each of 2 to 60 slots. A person can appear several times. */
  personIds: string[];
  /** The date of round 1. With `semimonthly`, round 1 is the first 15th or month end from it. */
  startDate: string;
};
export type ClubParticipant = {
  /** Includes what others covered. It pays the earliest rounds first. */
  paidCentavos: Centavos;
  person: PersonSummary;
  receivedCentavos: Centavos;
  /** The contribution times the person's slots. */
  roundDueCentavos: Centavos;
};
export type ClubRound = {
  date: string;
  number: number;
  payoutEntryId: string | null;
  recipient: PersonSummary;
};
export type ClubSwap = {
  author: PersonSummary;
  createdAt: string;
  firstPerson: PersonSummary;
  firstRoundNumber: number;
  id: string;
  secondPerson: PersonSummary;
  secondRoundNumber: number;
};
export type ClubCycle = {
  author: PersonSummary;
  /** For each slot in each round. */
  contributionCentavos: Centavos;
  createdAt: string;
  finishedAt: string | null;
  frequency: Frequency;
  id: string;
  number: number;
  orderMethod: ClubOrderMethod;
  /** In the order of their first round. */
  participants: ClubParticipant[];
  payoutCentavos: Centavos;
  /** The current round is the first with no payout. */
  rounds: ClubRound[];
  /** Every change to the order, newest first. */
  swaps: ClubSwap[];
};
export type ClubPayment = {
  /** The account that receives a contribution or makes a payout. */
  accountId: string;
  /** At most one day after the space's today. */
  date: string;
  /** The client id, which becomes the transfer's id. */
  id: string;
  note: Note;
};
export type ClubContributionRequest = ClubPayment &
  PostingOptions & {
    amountCentavos: Amount;
    /** Who supplied the money instead. `personId` then owes that person the amount. */
    coveredByPersonId?: string | null;
    /** Whose contribution it is. */
    personId: string;
  };
export type ClubSlot = {
  personId: string;
  roundNumber: number;
};
export type ClubPayoutRequest = ClubPayment &
  PostingOptions & {
    slot: ClubSlot;
  };
export type SwapClubSlotsRequest = {
  first: ClubSlot;
  /** The client id. A retry swaps nothing. */
  id: string;
  second: ClubSlot;
};
export type LineRequest = {
  accountId?: string | null;
  amountCentavos: Amount;
  /** The person who paid this part of an expense, or holds this part of a sale or income.
    The line moves no account and creates a linked loan. */
  coveredByPersonId?: string | null;
  direction: Direction;
  /** Omits the linked loan of a covered line ("No need to pay back"). */
  isWaived?: boolean;
};
export type PaymentRequest = PostingOptions & {
  /** At most the unpaid amount. */
  amountCentavos: Amount;
  /** At most one day after the space's today. */
  date: string;
  /** The client id, which becomes the first entry's id. */
  id: string;
  /** Up to 20, which sum to the amount: `out` for a bill and `in` for a receivable. */
  lines: LineRequest[];
  note?: Note | null;
};
export type CustomerPaymentRequest = PaymentRequest & {
  /** Case, accents and spacing are ignored. */
  customerName: Name;
};
export type EntryTotals = {
  /** Expenses and payroll. */
  expensesCentavos: Centavos;
  incomeCentavos: Centavos;
  salesCentavos: Centavos;
};
export type DailyTotals = EntryTotals & {
  date: string;
};
export type EntryPage = {
  /** One for each date on this page, covering that day's matches on every page. */
  dailyTotals: DailyTotals[];
  /** Newest first. */
  entries: EntrySummary[];
  nextCursor: string | null;
  totals: EntryTotals | null;
};
export type Recurrence = {
  /** No occurrence is due after this date. */
  endDate?: string | null;
  frequency: Frequency;
};
export type DirectEntryType =
  "sale" | "expense" | "income" | "transfer" | "bill" | "receivable";
export type CreateEntryRequest = PostingOptions & {
  amountCentavos: Amount;
  categoryId?: string | null;
  counterparty?: Name | null;
  /** At most one day after the space's today. */
  date: string;
  /** Of a bill or receivable. */
  dueDate?: string | null;
  /** The client id, which becomes the entry's id. */
  id: string;
  /** Up to 20. `in` for a sale or income, `out` for an expense, none for a bill or receivable.
    A transfer has both directions between accounts, and one with someone outside. The lines
    of each direction sum to the amount. */
  lines: LineRequest[];
  note: Note;
  recurrence?: Recurrence | null;
  type: DirectEntryType;
};
export type EntryEvent = {
  at: string;
  by: PersonSummary;
};
export type EntryPermissions = {
  /** The note, the counterparty and the category. */
  canEdit: boolean;
  canEditDueDate: boolean;
  canReverse: boolean;
};
export type EntryDetail = {
  cancelled: EntryEvent | null;
  edited: EntryEvent | null;
  entry: EntrySummary;
  /** Oldest first, at most 200: the entries saved with it, its mirror or original, and its
    payments or the bill that it pays. */
  linkedEntries: EntrySummary[];
  permissions: EntryPermissions;
  reversed: EntryEvent | null;
};
export type EntryChanges = {
  categoryId?: string | null;
  counterparty?: Name | null;
  dueDate?: string | null;
  note: Note;
  /** The version that the edit is based on. */
  version: number;
};
export type DueCount = {
  count: number;
  earliestDate: string;
};
export type DueSummary = {
  bills: DueCount | null;
  loans: DueCount | null;
  payDays: DueCount | null;
  receivables: DueCount | null;
};
export type QuickAction =
  "sale" | "expense" | "transfer" | "bill" | "receivable" | "loan" | "pay_day";
export type Home = {
  /** Oldest first, archived ones included. */
  accounts: Account[];
  bankAndEwalletCentavos: Centavos;
  /** The sum of the accounts of kind `cash`. */
  cashOnHandCentavos: Centavos;
  due: DueSummary;
  /** The `pendingIds` that these figures already include. */
  includedPendingIds: string[];
  /** This month's other income. */
  incomeCentavos: Centavos;
  /** The latest 20, newest first. */
  latestEntries: EntrySummary[];
  /** The month of `today`, as `YYYY-MM`. */
  month: string;
  quickActions: QuickAction[];
  /** This month's sales. */
  salesCentavos: Centavos;
  /** This month's expenses and payroll. */
  spendingCentavos: Centavos;
  /** In the space's time zone. */
  today: string;
};
export type InviteKind = "email" | "one_person" | "ask_to_join";
export type Invite = {
  email: string | null;
  expiresAt: string;
  id: string;
  kind: InviteKind;
  /** The content of the QR code. A `one_person` link is returned only at creation, and an
    `email` link never. */
  link: string | null;
  role: Role;
};
export type CreateInviteRequest = {
  email?: EmailAddress | null;
  kind: InviteKind;
  role?: Role | null;
};
export type JoinRequest = {
  createdAt: string;
  email: string;
  id: string;
  name: string;
  /** The role of the invite that the person used. */
  suggestedRole: Role;
};
export type Approval = {
  role: Role;
};
export type DebtRequest = PostingOptions & {
  /** The account that pays or receives. Null when none of the space's money moves. */
  accountId?: string | null;
  amountCentavos: Amount;
  /** Who owes. Null is the space. */
  borrowerPersonId?: string | null;
  /** At most one day after the space's today. */
  date: string;
  /** Of a loan only. */
  dueDate?: string | null;
  /** The client id, which becomes the entry's id. */
  id: string;
  /** Who is owed. Null is the space. */
  lenderPersonId?: string | null;
  note: Note;
};
export type DebtSummary = {
  /** Whether the caller may change a due date or record a repayment that moves no account. */
  canActAsLender: boolean;
  canRecordRepayment: boolean;
  /** The earliest due date of an open loan. */
  nextDueDate: string | null;
  openLoanCount: number;
  outstandingCentavos: Centavos;
  /** The sum of the loans made since this debt was last zero. */
  principalCentavos: Centavos;
};
export type LoanPair = {
  canOffset: boolean;
  /** `personDebt` less `otherDebt`. */
  netCentavos: Centavos;
  /** What the other party owes `person`. */
  otherDebt: DebtSummary;
  otherPerson: PersonSummary | null;
  person: PersonSummary;
  /** What `person` owes the other party. */
  personDebt: DebtSummary;
};
export type GroupLoanPair = {
  /** Read-only here, so its permissions are all false. */
  pair: LoanPair;
  spaceId: string;
};
export type LoanTotals = {
  owedBySpaceCentavos: Centavos;
  owedToSpaceCentavos: Centavos;
};
export type LoanOverview = {
  /** In a Personal space, the caller's open debts in their groups. Otherwise empty. */
  groupPairs: GroupLoanPair[];
  /** Those of `pendingIds` that the pairs already count. */
  includedPendingIds: string[];
  /** The pairs with an open loan, earliest due date first, then the largest balance. */
  openPairs: LoanPair[];
  /** The pairs that have a history and no open loan, by name. */
  settledPairs: LoanPair[];
  totals: LoanTotals;
};
export type RoleRequest = {
  role: Role;
};
export type MuteSetting = {
  isMuted: boolean;
};
export type PayDatesPreview = {
  /** How many pay days before today would be due. */
  overdueCount: number;
  /** The first three pay dates on or after today. */
  payDates: string[];
};
export type ClosedPayDay = {
  deductionCentavos: Centavos;
  /** The first entry of the posting. Null for a skipped pay day. */
  entryId: string | null;
  grossCentavos: Centavos;
  payDate: string;
  payRuleId: string;
  periodStartDate: string;
  person: PersonSummary;
};
export type PayHistory = {
  items: ClosedPayDay[];
  nextCursor: string | null;
};
export type PayType = "fixed" | "sales_share";
export type PayTerms = {
  frequency: Frequency;
  payType: PayType;
  /** The first day of the first period. A weekly or monthly rule also pays on it. */
  startDate: string;
  /** Centavos for each pay day when `payType` is `fixed`; basis points for `sales_share`. */
  value: number;
};
export type CreatePayRuleRequest = {
  /** The client id. A retry with the same content adds nothing. */
  id: string;
  /** A member or a person with only a name. One person can have several rules. */
  personId: string;
  terms: PayTerms;
};
export type UpdatePayRuleRequest = {
  terms: PayTerms;
  /** The version that the edit is based on. */
  version: number;
};
export type ConfirmPayDayRequest = PostingOptions & {
  /** Required unless the deduction is the whole pay. */
  accountId?: string | null;
  /** The date of the entries: when the money was paid. */
  date: string;
  /** 0 up to the lesser of the gross pay and what the person owes the space. */
  deductionCentavos: Centavos;
  /** The pay that the caller saw. It is refused when the rule now gives another amount. */
  grossCentavos: Amount;
  /** The client id, which becomes the first entry's id. */
  id: string;
  note: Note;
  /** The rule's earliest due pay day. */
  payDate: string;
  salesBaseCentavos?: Amount | null;
};
export type PayDayRequest = {
  payDate: string;
};
export type SalesBase = {
  /** Sales of earlier periods that were entered (positive) or reversed (negative) after their
    pay day. */
  carriedCentavos: Centavos;
  /** The net sales dated within the period. */
  periodCentavos: Centavos;
  /** The sum of both, but never below zero. */
  totalCentavos: Centavos;
};
export type DuePayDay = {
  /** What the person owes the space. A deduction is at most the lesser of this and the gross pay. */
  debtCentavos: Centavos;
  grossCentavos: Centavos;
  /** The rule's other due pay days, which wait for this one. */
  laterPayDates: string[];
  /** The last day of the period. */
  payDate: string;
  payRuleId: string;
  periodStartDate: string;
  person: PersonSummary;
  salesBase: SalesBase | null;
  terms: PayTerms;
};
export type PayRule = {
  id: string;
  /** The first pay date after today. */
  nextPayDate: string | null;
  person: PersonSummary;
  terms: PayTerms;
  version: number;
};
export type Payroll = {
  /** The earliest due pay day of each rule, ended rules included. Oldest first. */
  duePayDays: DuePayDay[];
  /** The active rules, by name. */
  rules: PayRule[];
  /** The space's current date. */
  today: string;
};
export type PersonKind = "member" | "name_only" | "former_member";
export type Person = {
  /** An active member's address. Only managers receive it. */
  email: string | null;
  /** Whether `name` is a user's nickname. Only other names can be edited. */
  hasAccount: boolean;
  id: string;
  isMe: boolean;
  joinedAt: string | null;
  kind: PersonKind;
  name: string;
  photoUrl: string | null;
  removedAt: string | null;
  role: Role | null;
  version: number;
};
export type CreatePersonRequest = {
  /** Generated by the client. A retry with the same id and name returns the same person. */
  id: string;
  name: Name;
};
export type RenamePersonRequest = {
  name: Name;
  version: number;
};
export type LinkPersonRequest = {
  /** The active member who receives the history. */
  memberPersonId: string;
};
export type LoanItem = {
  balanceCentavos: Centavos | null;
  entry: EntrySummary;
  /** What remains of a loan now. Zero for any other entry. */
  outstandingCentavos: Centavos;
};
export type PersonLoans = {
  /** Loans and repayments, reversed ones included, newest first. */
  history: LoanItem[];
  nextCursor: string | null;
  /** On the first page, the next 20 loans that repayments settle in each direction. */
  openLoans: LoanItem[];
  pair: LoanPair;
};
export type ProfitSharePreview = {
  /** In the order of `rates`. */
  payoutsCentavos: Centavos[];
  /** The money in cash, bank and e-wallet accounts after the share. */
  remainingBalanceCentavos: Centavos;
  /** The month's undistributed profit after the share. Negative when the share exceeds it. */
  remainingProfitCentavos: Centavos;
};
export type Month = string;
export type PartnerPayout = {
  amountCentavos: Centavos;
  person: PersonSummary;
  rateBasisPoints: BasisPoints;
};
export type ProfitShare = {
  amountCentavos: Centavos;
  date: string;
  /** Also the id of its first entry. Reversing that entry reverses the whole share. */
  id: string;
  isReversed: boolean;
  /** The month whose profit was shared. */
  month: Month;
  payouts: PartnerPayout[];
};
export type ProfitSharePage = {
  items: ProfitShare[];
  nextCursor: string | null;
};
export type PartnerRate = {
  personId: string;
  rateBasisPoints: BasisPoints;
};
export type CreateProfitShareRequest = PostingOptions & {
  accountId: string;
  amountCentavos: Amount;
  /** The date of the entries: when the money was paid. */
  date: string;
  /** The client id, which becomes the id of the share and of its first entry. */
  id: string;
  /** The month whose profit is shared. */
  month: Month;
  note: Note;
  /** 1 to 20 different people, whose rates total 100%. */
  partners: PartnerRate[];
};
export type QuickActions = {
  /** Up to 6 distinct actions, in display order. */
  actions: QuickAction[];
};
export type RepeatingBill = {
  amountCentavos: Centavos;
  /** True for its author and for managers. */
  canEdit: boolean;
  categoryId: string | null;
  counterparty: string | null;
  /** Also the id of its first occurrence. */
  id: string;
  /** Of the latest occurrence that was created. */
  lastDueDate: string;
  /** Of the next occurrence, which is created 5 days before it. */
  nextDueDate: string;
  note: string;
  recurrence: Recurrence;
  type: BillType;
  version: number;
};
export type RepeatingBillChanges = {
  amountCentavos: Amount;
  categoryId?: string | null;
  counterparty?: Name | null;
  /** Moves the schedule: later due dates count from it. It is after `lastDueDate`. Unlike the
    other fields, it keeps its value when omitted. */
  nextDueDate?: string | null;
  note: Note;
  recurrence: Recurrence;
  /** The version that the edit is based on. */
  version: number;
};
export type MonthProfit = {
  expensesCentavos: Centavos;
  incomeCentavos: Centavos;
  month: Month;
  payrollCentavos: Centavos;
  /** Sales + income − expenses − payroll. */
  profitCentavos: Centavos;
  salesCentavos: Centavos;
  /** Expenses + payroll. */
  totalExpensesCentavos: Centavos;
};
export type CashChangeCause =
  | "profit"
  | "new_accounts"
  | "outside_transfers"
  | "covered_by_members"
  | "cards"
  | "loans"
  | "corrections"
  | "profit_shared";
export type CashChange = {
  amountCentavos: Centavos;
  cause: CashChangeCause;
};
export type CashByKind = {
  closingCentavos: Centavos;
  kind: AccountKind;
  openingCentavos: Centavos;
};
export type CashFlow = {
  /** The rows sum to closing − opening. Rows of zero are left out. */
  changes: CashChange[];
  closingCentavos: Centavos;
  /** One row for each kind of account that the space has. */
  kinds: CashByKind[];
  openingCentavos: Centavos;
};
export type SpendingLimit = {
  categoryIcon: string;
  categoryId: string;
  categoryName: string;
  limitCentavos: Centavos;
  spentCentavos: Centavos;
};
export type OutstandingTotals = {
  billsCentavos: Centavos;
  loansOwedBySpaceCentavos: Centavos;
  loansOwedToSpaceCentavos: Centavos;
  receivablesCentavos: Centavos;
};
export type SpendingShare = {
  amountCentavos: Centavos;
  /** Null for payroll and for expenses with no category. */
  categoryId: string | null;
  categoryName: string | null;
  isPayroll: boolean;
};
export type MonthReport = MonthProfit & {
  cash: CashFlow;
  limits: SpendingLimit[];
  outstanding: OutstandingTotals;
  /** Pay that was deducted to repay loans. It is a cost that `profitCentavos` omits. */
  paySettledCentavos: Centavos;
  /** The five months before this one, oldest first. */
  previousMonths: MonthProfit[];
  profitAfterPaySettledCentavos: Centavos;
  /** Where money went, largest first. The amounts sum to `totalExpensesCentavos`. */
  spending: SpendingShare[];
};
export type EarlierClubCycle = {
  contributionCentavos: Centavos;
  id: string;
  number: number;
  startDate: string;
};
export type SavingsClub = {
  cycle: ClubCycle | null;
  /** Newest first. */
  earlierCycles: EarlierClubCycle[];
  /** The `pendingIds` that `cycle` already includes. */
  includedPendingIds: string[];
};
export type ShareableProfit = {
  /** The rates of the latest unreversed share of any month. Empty before the first. */
  lastSplit: PartnerRate[];
  month: Month;
  /** Pay that was deducted to repay loans. It is a cost that `profitCentavos` omits. */
  paySettledCentavos: Centavos;
  profitAfterPaySettledCentavos: Centavos;
  profitCentavos: Centavos;
  /** The unreversed shares that name this month. */
  sharedCentavos: Centavos;
  /** Profit − pay settled − shared. It can be negative. */
  undistributedCentavos: Centavos;
};
export type SetSpendingLimitRequest = {
  limitCentavos: Amount;
};
export type AccountSuggestion = {
  accountId: string;
  type: EntryType;
};
export type NameSuggestion = {
  name: string;
  type: EntryType;
};
export type NoteSuggestion = {
  /** The category of the note's latest use, unless it is archived. */
  categoryId: string | null;
  note: string;
  type: EntryType;
};
export type Suggestions = {
  /** The account that the caller last used for each type in their own latest 200 entries, most
    recent first. */
  accounts: AccountSuggestion[];
  names: NameSuggestion[];
  notes: NoteSuggestion[];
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
  useUndoEntryMutation,
  useReverseEntryMutation,
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  usePreviewInviteQuery,
  useLazyPreviewInviteQuery,
  useAcceptInviteMutation,
  useGetInvitePageQuery,
  useLazyGetInvitePageQuery,
  useOpenLiveSocketQuery,
  useLazyOpenLiveSocketQuery,
  useGetMeQuery,
  useLazyGetMeQuery,
  useDeleteMeMutation,
  useUpdateMeMutation,
  useGetAlertsQuery,
  useLazyGetAlertsQuery,
  useGetDeletionPlanQuery,
  useLazyGetDeletionPlanQuery,
  useListInvitationsQuery,
  useLazyListInvitationsQuery,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useGetOwnJoinRequestQuery,
  useLazyGetOwnJoinRequestQuery,
  useWithdrawJoinRequestMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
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
  useDeleteGroupMutation,
  useListAccountsQuery,
  useLazyListAccountsQuery,
  useCreateAccountMutation,
  useUpdateAccountMutation,
  useCorrectBalanceMutation,
  useGetAccountHistoryQuery,
  useLazyGetAccountHistoryQuery,
  useListActivityQuery,
  useLazyListActivityQuery,
  useGetBillOverviewQuery,
  useLazyGetBillOverviewQuery,
  useListBillsQuery,
  useLazyListBillsQuery,
  useListCategoriesQuery,
  useLazyListCategoriesQuery,
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
  useCreateClubCycleMutation,
  useGetClubCycleQuery,
  useLazyGetClubCycleQuery,
  useCreateClubContributionMutation,
  useFinishClubCycleMutation,
  useCreateClubPayoutMutation,
  useSwapClubSlotsMutation,
  useCreateCustomerPaymentMutation,
  useListEntriesQuery,
  useLazyListEntriesQuery,
  useCreateEntryMutation,
  useGetEntryQuery,
  useLazyGetEntryQuery,
  useUpdateEntryMutation,
  useCancelBillMutation,
  useCreateBillPaymentMutation,
  useAddReceiptMutation,
  useRemoveReceiptMutation,
  useDownloadAllRecordsQuery,
  useLazyDownloadAllRecordsQuery,
  useGetHomeQuery,
  useLazyGetHomeQuery,
  useListInvitesQuery,
  useLazyListInvitesQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
  useListJoinRequestsQuery,
  useLazyListJoinRequestsQuery,
  useApproveJoinRequestMutation,
  useDenyJoinRequestMutation,
  useLeaveGroupMutation,
  useCreateLoanOffsetMutation,
  useGetLoansQuery,
  useLazyGetLoansQuery,
  useCreateLoanMutation,
  useSetMemberRoleMutation,
  useRemoveMemberMutation,
  useSetGroupMutedMutation,
  usePreviewPayDatesQuery,
  useLazyPreviewPayDatesQuery,
  useListPayHistoryQuery,
  useLazyListPayHistoryQuery,
  useCreatePayRuleMutation,
  useUpdatePayRuleMutation,
  useEndPayRuleMutation,
  useConfirmPayDayMutation,
  useRestorePayDayMutation,
  useSkipPayDayMutation,
  useGetPayrollQuery,
  useLazyGetPayrollQuery,
  useListPeopleQuery,
  useLazyListPeopleQuery,
  useCreatePersonMutation,
  useRenamePersonMutation,
  useLinkPersonMutation,
  useGetPersonLoansQuery,
  useLazyGetPersonLoansQuery,
  usePreviewProfitShareQuery,
  useLazyPreviewProfitShareQuery,
  useListProfitSharesQuery,
  useLazyListProfitSharesQuery,
  useCreateProfitShareMutation,
  useSetQuickActionsMutation,
  useGetReceiptPhotoQuery,
  useLazyGetReceiptPhotoQuery,
  useGetReceiptThumbnailQuery,
  useLazyGetReceiptThumbnailQuery,
  useCreateRepaymentMutation,
  useListRepeatingBillsQuery,
  useLazyListRepeatingBillsQuery,
  useUpdateRepeatingBillMutation,
  useStopRepeatingBillMutation,
  useGetMonthReportQuery,
  useLazyGetMonthReportQuery,
  useDownloadMonthPdfQuery,
  useLazyDownloadMonthPdfQuery,
  useDownloadMonthWorkbookQuery,
  useLazyDownloadMonthWorkbookQuery,
  useGetSavingsClubQuery,
  useLazyGetSavingsClubQuery,
  useGetShareableProfitQuery,
  useLazyGetShareableProfitQuery,
  useListSpendingLimitsQuery,
  useLazyListSpendingLimitsQuery,
  useSetSpendingLimitMutation,
  useRemoveSpendingLimitMutation,
  useListSuggestionsQuery,
  useLazyListSuggestionsQuery,
  useListTimeZonesQuery,
  useLazyListTimeZonesQuery,
} = injectedRtkApi;
