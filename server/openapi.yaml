openapi: 3.0.3
info:
  title: Curlew API
  version: '1'
paths:
  /account-closure:
    post:
      operationId: closeAccount
      description: Closing ends every login, so after a lost response call `getClosureOutcome`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
        required: true
      tags:
      - account-closure
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CloseAccountRequest'
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountClosure'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account-closure/outcome:
    post:
      operationId: getClosureOutcome
      description: |-
        Takes the `outcomeToken` of `previewAccountClosure`. An open account gets 404.

        Pass the closure request's `idempotencyKey` to cancel it first, which makes a 404 final.
      tags:
      - account-closure
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GetClosureOutcomeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountClosure'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account-closure/preview:
    get:
      operationId: previewAccountClosure
      tags:
      - account-closure
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClosurePreview'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/biometric/challenge:
    post:
      operationId: createSignInChallenge
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateSignInChallengeRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StepUpChallenge'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/biometric/signin:
    post:
      operationId: signInWithBiometrics
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInWithBiometricsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Login'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/otp/resend:
    post:
      operationId: resendCode
      description: Takes the `codeId` of any operation. The new code has the same
        `codeId`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResendCodeRequest'
        required: true
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OneTimeCode'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/otp/verify:
    post:
      operationId: verifyCode
      description: Takes the code of `signUp` or `signIn`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Login'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestPasswordResetRequest'
        required: true
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OneTimeCode'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset/confirm:
    post:
      operationId: resetPassword
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetPasswordRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokensRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signin:
    post:
      operationId: signIn
      description: Returns 200 on a known device. Any other device gets 202 and needs
        `verifyCode`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Login'
          description: ''
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OneTimeCode'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signup:
    post:
      operationId: signUp
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OneTimeCode'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /card-program:
    get:
      operationId: getCardProgramStatus
      tags:
      - card-program
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardProgramStatus'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /card-program/youth:
    post:
      operationId: chooseYouthCard
      tags:
      - card-program
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardProgramStatus'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /card-tokens/{id}:
    delete:
      operationId: deleteCardToken
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - card-tokens
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /card-tokens/{id}/resume:
    post:
      operationId: resumeCardToken
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - card-tokens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResumeCardTokenRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardToken'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /card-tokens/{id}/suspend:
    post:
      operationId: suspendCardToken
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - card-tokens
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardToken'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards:
    get:
      operationId: listCards
      description: 'Lists the cards that are not cancelled: at most one of each type,
        virtual first.'
      tags:
      - cards
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}:
    get:
      operationId: getCard
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardSummary'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}/activate:
    post:
      operationId: activateCard
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivateCardRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}/allow-dcc-once:
    post:
      operationId: allowDccOnce
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}/cancel:
    post:
      operationId: cancelCard
      description: Cancels the card, replaces it if it is virtual, and returns what
        `listCards` returns.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancelCardRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}/controls:
    patch:
      operationId: updateCardControls
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateCardControlsRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}/freeze:
    post:
      operationId: freezeCard
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}/pin:
    put:
      operationId: changeCardPin
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangePinRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}/provisioning-sessions:
    post:
      operationId: openProvisioningSession
      description: Lets this login fetch the card's payloads for a phone wallet, for
        10 minutes.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenProvisioningSessionRequest'
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProvisioningSession'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}/report:
    get:
      operationId: previewCardReport
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardReportPreview'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: reportCard
      description: Cancels and replaces the card, and disputes the payments in one
        case. All or nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportCardRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardReport'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}/reveal:
    post:
      operationId: revealCard
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RevealCardRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RevealedCard'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}/tokens:
    get:
      operationId: listCardTokens
      description: Lists the devices whose wallets have the card, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CardToken'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}/unfreeze:
    post:
      operationId: unfreezeCard
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/physical:
    post:
      operationId: orderPhysicalCard
      description: Until the card ships, a repeated order to the same address returns
        the same card.
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderPhysicalCardRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/physical/options:
    get:
      operationId: getCardOrderOptions
      description: Describes a physical card order that is placed now.
      tags:
      - cards
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderOptions'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cashback:
    get:
      operationId: listCashback
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      - in: query
        name: state
        schema:
          enum:
          - pending
          - paid
          - reversed
          type: string
          minLength: 1
      tags:
      - cashback
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashbackPage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /costs/{id}/trip:
    get:
      operationId: getCostTrip
      description: '`id` is that of a purchase''s transaction, a split or an expense.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - costs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionTrip'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: assignCostTrip
      description: '`id` is that of a purchase''s transaction, a split or an expense.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - costs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignTripRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionTrip'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /devices:
    get:
      operationId: listDevices
      tags:
      - devices
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Device'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /devices/{id}:
    delete:
      operationId: removeDevice
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /disputes:
    get:
      operationId: listDisputes
      parameters:
      - in: query
        name: caseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - disputes
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Dispute'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /disputes/{id}:
    get:
      operationId: getDispute
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - disputes
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DisputeDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /error-reports:
    post:
      operationId: createErrorReport
      tags:
      - error-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ErrorReportRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /expense-exports/download:
    get:
      operationId: downloadExpenseExport
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
      - in: query
        name: format
        schema:
          enum:
          - pdf
          - csv
          type: string
          minLength: 1
        required: true
      - in: query
        name: includesReceipts
        schema:
          type: boolean
          default: true
        description: A CSV has none.
      - in: query
        name: isWorkOnly
        schema:
          type: boolean
          default: false
      - in: query
        name: month
        schema:
          type: string
          pattern: ^2[0-9]{3}-(0[1-9]|1[0-2])$
        description: Pass this, or `tripId`, or both dates.
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
      tags:
      - expense-exports
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /expense-exports/file:
    get:
      operationId: getExpenseExportFile
      description: Describes the download with the same query, or fails with the error
        that it would.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
      - in: query
        name: format
        schema:
          enum:
          - pdf
          - csv
          type: string
          minLength: 1
        required: true
      - in: query
        name: includesReceipts
        schema:
          type: boolean
          default: true
        description: A CSV has none.
      - in: query
        name: isWorkOnly
        schema:
          type: boolean
          default: false
      - in: query
        name: month
        schema:
          type: string
          pattern: ^2[0-9]{3}-(0[1-9]|1[0-2])$
        description: Pass this, or `tripId`, or both dates.
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
      tags:
      - expense-exports
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExpenseExportFile'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /expenses:
    get:
      operationId: listExpenses
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: groupId
        schema:
          type: string
          format: uuid
        description: Without it, the list is of the caller's personal expenses.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      tags:
      - expenses
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExpensePage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createExpense
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateExpenseRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /expenses/{id}:
    get:
      operationId: getExpense
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateExpense
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateExpenseRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteExpense
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: version
        schema:
          type: integer
      tags:
      - expenses
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /expenses/{id}/annotation:
    get:
      operationId: getExpenseAnnotation
      description: For the owner of a shared purchase, this is the purchase's annotation.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Annotation'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateExpenseAnnotation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateExpenseAnnotationRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Annotation'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /expenses/{id}/receipt-files:
    post:
      operationId: addExpenseReceipt
      description: A file that the expense already has is not added again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AddReceiptFileRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Annotation'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /funding-cards:
    get:
      operationId: listFundingCards
      tags:
      - funding-cards
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FundingCard'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: addFundingCard
      tags:
      - funding-cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddFundingCardRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FundingCard'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /funding-cards/{id}:
    delete:
      operationId: removeFundingCard
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - funding-cards
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /group-members/{id}:
    patch:
      operationId: updateGroupMember
      description: Renames a guest or an invitee, or invites a number to take over
        their history.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - group-members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateMemberRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeGroupMember
      description: To leave a group, pass its `myMemberId`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - group-members
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /group-members/{id}/link:
    post:
      operationId: replaceGuestLink
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - group-members
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: revokeGuestLink
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - group-members
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /group-members/{id}/remind:
    post:
      operationId: remindGroupMember
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - group-members
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /group-payments/{id}/reject:
    post:
      operationId: rejectGroupPayment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - group-payments
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups:
    get:
      operationId: getGroupOverview
      tags:
      - groups
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupOverview'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createGroup
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateGroupRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/{id}:
    get:
      operationId: getGroup
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: renameGroup
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RenameGroupRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/{id}/accept:
    post:
      operationId: acceptGroupInvitation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/{id}/changes:
    get:
      operationId: listGroupChanges
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: expenseId
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      tags:
      - groups
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupChangePage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/{id}/decline:
    post:
      operationId: declineGroupInvitation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/{id}/export:
    get:
      operationId: exportGroup
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/{id}/members:
    post:
      operationId: addGroupMember
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberInputRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/{id}/payments:
    get:
      operationId: listGroupPayments
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      tags:
      - groups
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupPaymentPage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: recordGroupPayment
      description: Records a payment that was made outside Curlew. No money moves.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordGroupPaymentRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupPayment'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/{id}/sends:
    post:
      operationId: sendGroupPayment
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendGroupPaymentRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/{id}/trip:
    get:
      operationId: getGroupTrip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupTrip'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: assignGroupTrip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignTripRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupTrip'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/limits:
    get:
      operationId: getGroupLimits
      tags:
      - groups
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupLimits'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /holds:
    get:
      operationId: listHolds
      parameters:
      - in: query
        name: walletId
        schema:
          type: string
          format: uuid
      tags:
      - holds
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Hold'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /home:
    get:
      operationId: getHome
      parameters:
      - in: query
        name: sections
        schema:
          type: array
          items:
            enum:
            - currentUser
            - wallets
            - totalBalance
            - holds
            - recentTransactions
            - recentExpenses
            - cashbackSummary
            - cards
            - openPaymentApprovals
            - challengedLoads
            - splitSummary
            - currentTrip
            - nextTrip
            - unreadCount
            type: string
        description: Defaults to all of them.
      tags:
      - home
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /idempotency-keys/{key}:
    get:
      operationId: getMoneyActionOutcome
      parameters:
      - in: path
        name: key
        schema:
          type: string
        required: true
      tags:
      - idempotency-keys
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoneyActionOutcome'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /idempotency-keys/{key}/cancel:
    post:
      operationId: cancelIdempotencyKey
      description: |-
        Cancels `key` if no action has used it, and returns its outcome either way.

        A cancelled key's outcome, and its response to any later request, is 422
        `idempotency_key_cancelled`.
      parameters:
      - in: path
        name: key
        schema:
          type: string
        required: true
      tags:
      - idempotency-keys
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoneyActionOutcome'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loads:
    post:
      operationId: createLoad
      description: |-
        Rejected with `action_in_progress` for as long as the charge's outcome is unknown.

        202 means that the bank requires 3-D Secure. Its outcome replaces the key's stored response.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
        required: true
      tags:
      - loads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateLoadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Load'
          description: ''
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoadStatus'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loads/{id}:
    get:
      operationId: getLoad
      description: Asks the processor for the outcome of a challenged load, unless
        it is already known.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoadStatus'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loads/{id}/cancel:
    post:
      operationId: cancelLoad
      description: Abandons an open challenge. The load is `settled` if the bank has
        already approved it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - loads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoadStatus'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /loads/limits:
    get:
      operationId: getLoadLimits
      tags:
      - loads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoadLimits'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /low-balance-rule:
    get:
      operationId: getLowBalanceRule
      tags:
      - low-balance-rule
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LowBalanceRule'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteLowBalanceRule
      tags:
      - low-balance-rule
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LowBalanceRule'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /low-balance-rule/alert:
    put:
      operationId: setLowBalanceAlert
      description: Replaces any automatic top-up.
      tags:
      - low-balance-rule
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetLowBalanceAlertRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LowBalanceRule'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /low-balance-rule/top-up:
    put:
      operationId: setAutoTopUp
      description: Needs step-up proof, unless top-ups are running, the card stays
        and no amount rises.
      tags:
      - low-balance-rule
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetAutoTopUpRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LowBalanceRule'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getCurrentUser
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/address:
    put:
      operationId: changeAddress
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangeAddressRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/biometric-key:
    put:
      operationId: enrolBiometricKey
      description: The biometric key of the device that makes the request.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnrolBiometricKeyRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeBiometricKey
      description: The biometric key of the device that makes the request.
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/email/change:
    post:
      operationId: requestEmailChange
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestEmailChangeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OneTimeCode'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/email/confirm:
    post:
      operationId: confirmEmailChange
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubmitCodeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/emergency-code:
    get:
      operationId: getEmergencyCodeStatus
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmergencyCodeStatus'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: issueEmergencyCode
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IssueEmergencyCodeRequest'
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmergencyCode'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/emergency-code/confirm:
    post:
      operationId: confirmEmergencyCode
      description: Records that `code` has reached the user. A code works whether
        or not it is confirmed.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmEmergencyCodeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/identity-document:
    post:
      operationId: submitIdentityDocument
      description: A rejected user can repeat it while `remainingResubmissionCount`
        is above 0.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubmitIdentityDocumentRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/mobile/change:
    post:
      operationId: requestMobileChange
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestMobileChangeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OneTimeCode'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/mobile/code:
    post:
      operationId: requestMobileConfirmation
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OneTimeCode'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/mobile/confirm:
    post:
      operationId: confirmMobile
      description: Takes the code of `requestMobileConfirmation` or `requestMobileChange`.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubmitCodeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/password:
    post:
      operationId: changePassword
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangePasswordRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/password/verify:
    post:
      operationId: verifyPassword
      description: Opens the app lock on a phone with no biometric key. It counts
        as a step-up attempt.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyPasswordRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/personal-details:
    put:
      operationId: savePersonalDetails
      description: Can be repeated until `submitIdentityDocument` succeeds, and before
        a resubmission.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavePersonalDetailsRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notification-preferences:
    get:
      operationId: listNotificationPreferences
      tags:
      - notification-preferences
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/NotificationPreference'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: updateNotificationPreference
      tags:
      - notification-preferences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateNotificationPreferenceRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/NotificationPreference'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      tags:
      - notifications
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/poll:
    get:
      operationId: pollNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: date-time
        description: From the previous response.
        required: true
      tags:
      - notifications
      security:
      - pollToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPoll'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      tags:
      - notifications
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/unread-count:
    get:
      operationId: getUnreadCount
      tags:
      - notifications
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /offers:
    get:
      operationId: listOffers
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - stays
          - food
          - tours
          - transport
          - flights
          - entertainment
          - shopping
          - tech
          - wellbeing
          type: string
          minLength: 1
      - in: query
        name: city
        schema:
          type: string
          minLength: 1
          maxLength: 80
        description: Lists its offers first. With `countries`, it must be in one of
          them.
      - in: query
        name: countries
        schema:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[A-Z]{2}(,[A-Z]{2})*$
        description: ISO 3166 codes with commas between. Lists their offers first.
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: isExclusive
        schema:
          type: boolean
          nullable: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      - in: query
        name: near
        schema:
          type: string
        description: '`latitude,longitude`. Sorts nearest first.'
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      tags:
      - offers
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferPage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /offers/{id}:
    get:
      operationId: getOffer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /offers/{id}/save:
    post:
      operationId: saveOffer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unsaveOffer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /offers/{id}/use:
    post:
      operationId: markOfferUsed
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: markOfferUnused
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /offers/cities:
    get:
      operationId: listOfferCities
      parameters:
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      tags:
      - offers
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/OfferCity'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /offers/counts:
    get:
      operationId: getOfferCounts
      tags:
      - offers
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferCounts'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /offers/flight-banner:
    get:
      operationId: getFlightBanner
      tags:
      - offers
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlightBanner'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /offers/mine:
    get:
      operationId: getMyOffers
      tags:
      - offers
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MyOffers'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payees:
    get:
      operationId: listPayees
      tags:
      - payees
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Payee'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createPayee
      tags:
      - payees
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreatePayeeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payee'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payees/{id}:
    delete:
      operationId: deletePayee
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payees
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payees/own:
    get:
      operationId: getOwnAccount
      tags:
      - payees
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnAccount'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: setOwnAccount
      tags:
      - payees
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetOwnAccountRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnAccount'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payees/recent:
    get:
      operationId: listRecentPayees
      tags:
      - payees
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Payee'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payment-approvals:
    get:
      operationId: listPaymentApprovals
      description: Lists the pending approvals, the first to expire first.
      tags:
      - payment-approvals
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PaymentApproval'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payment-approvals/{id}:
    get:
      operationId: getPaymentApproval
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-approvals
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentApproval'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payment-approvals/{id}/approve:
    post:
      operationId: approvePayment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-approvals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApprovePaymentRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentApproval'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payment-approvals/{id}/reject:
    post:
      operationId: rejectPayment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-approvals
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentApproval'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /poll-token:
    post:
      operationId: issuePollToken
      tags:
      - poll-token
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PollToken'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pricing:
    get:
      operationId: getPricing
      tags:
      - pricing
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pricing'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /provisioning-sessions/{id}/apple-payload:
    post:
      operationId: fetchApplePayload
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - provisioning-sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FetchApplePayloadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApplePayload'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /provisioning-sessions/{id}/google-payload:
    post:
      operationId: fetchGooglePayload
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - provisioning-sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FetchGooglePayloadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GooglePayload'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /push-token:
    put:
      operationId: registerPushToken
      tags:
      - push-token
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterPushTokenRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /quotes:
    post:
      operationId: createQuote
      tags:
      - quotes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateQuoteRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rate-targets:
    get:
      operationId: listRateTargets
      tags:
      - rate-targets
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateTargetList'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createRateTarget
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
        required: true
      tags:
      - rate-targets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateRateTargetRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateTarget'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rate-targets/{id}/cancel:
    post:
      operationId: cancelRateTarget
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rate-targets
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateTarget'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rates:
    get:
      operationId: listRates
      tags:
      - rates
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CurrencyRate'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rates/history:
    get:
      operationId: getRateHistory
      parameters:
      - in: query
        name: days
        schema:
          type: integer
          maximum: 366
          minimum: 1
          default: 30
      - in: query
        name: fromCurrency
        schema:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
          minLength: 1
        required: true
      - in: query
        name: toCurrency
        schema:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
          minLength: 1
        required: true
      tags:
      - rates
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateHistory'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /receipt-files/{id}:
    get:
      operationId: getReceiptFile
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - receipt-files
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteReceiptFile
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - receipt-files
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recipient-lookups:
    post:
      operationId: lookUpRecipient
      description: Pass the response's `id` as a send's `payeeId`, to pay the account
        that was reviewed.
      tags:
      - recipient-lookups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LookUpRecipientRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payee'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sends:
    post:
      operationId: createSend
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
        required: true
      tags:
      - sends
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateSendRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sends/limits:
    get:
      operationId: getSendLimits
      tags:
      - sends
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SendLimits'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /split-shares:
    get:
      operationId: listShareRequests
      description: 'The user''s shares in other users'' splits: what they owe.'
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      - in: query
        name: state
        schema:
          enum:
          - requested
          - paid
          - declined
          - cancelled
          type: string
          minLength: 1
      tags:
      - split-shares
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareRequestPage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /split-shares/{id}/cancel:
    post:
      operationId: cancelShare
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - split-shares
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /split-shares/{id}/decline:
    post:
      operationId: declineShare
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - split-shares
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /split-shares/{id}/mark-paid:
    post:
      operationId: markSharePaid
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - split-shares
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /split-shares/{id}/mark-repaid:
    post:
      operationId: markShareRepaid
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - split-shares
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /split-shares/{id}/pay:
    post:
      operationId: payShare
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - split-shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayShareRequest'
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SharePayment'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /split-shares/{id}/repay:
    post:
      operationId: repayShare
      description: Sends a share's `repaymentDue` from the split's owner to its participant.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - split-shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayShareRequest'
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /split-shares/{id}/replace:
    post:
      operationId: replaceParticipant
      description: Cancels a requested or declined share, and requests its amount
        from another person.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - split-shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SplitPersonRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits:
    get:
      operationId: listSplits
      description: 'The splits that the user owns: what they are owed.'
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      - in: query
        name: state
        schema:
          enum:
          - open
          - completed
          - cancelled
          type: string
          minLength: 1
      tags:
      - splits
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SplitPage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createSplit
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
        required: true
      tags:
      - splits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateSplitRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits/{id}:
    get:
      operationId: getSplit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - splits
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits/{id}/cancel:
    post:
      operationId: cancelSplit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - splits
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits/{id}/remind:
    post:
      operationId: remindParticipants
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - splits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RemindParticipantsRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReminderResult'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits/{id}/shares:
    post:
      operationId: addParticipant
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - splits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddParticipantRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits/limits:
    get:
      operationId: getSplitLimits
      tags:
      - splits
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SplitLimits'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits/recent-participants:
    get:
      operationId: listRecentParticipants
      tags:
      - splits
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RecentParticipant'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits/summary:
    get:
      operationId: getSplitSummary
      tags:
      - splits
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SplitSummary'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /statements/download:
    get:
      operationId: downloadStatement
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
      - in: query
        name: format
        schema:
          enum:
          - pdf
          - csv
          type: string
          minLength: 1
        required: true
      - in: query
        name: month
        schema:
          type: string
          pattern: ^2[0-9]{3}-(0[1-9]|1[0-2])$
        description: Pass this, or `tripId`, or both dates.
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
      tags:
      - statements
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /statements/file:
    get:
      operationId: getStatementFile
      description: 'Call this before a download: a native downloader would save an
        error as the file.'
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
      - in: query
        name: format
        schema:
          enum:
          - pdf
          - csv
          type: string
          minLength: 1
        required: true
      - in: query
        name: month
        schema:
          type: string
          pattern: ^2[0-9]{3}-(0[1-9]|1[0-2])$
        description: Pass this, or `tripId`, or both dates.
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
      tags:
      - statements
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StatementFile'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /statements/months:
    get:
      operationId: listStatementMonths
      tags:
      - statements
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StatementMonths'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /step-up-challenges:
    post:
      operationId: createStepUpChallenge
      tags:
      - step-up-challenges
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StepUpChallenge'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /student-id:
    get:
      operationId: getStudentIdStatus
      tags:
      - student-id
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentIdStatus'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: submitStudentId
      tags:
      - student-id
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/SubmitStudentIdRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentId'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /student-id/{id}/document:
    get:
      operationId: getStudentIdDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - student-id
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /student-id/{id}/photo:
    get:
      operationId: getStudentIdPhoto
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - student-id
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /student-id/correction:
    post:
      operationId: correctStudentId
      description: Changes the pending application.
      tags:
      - student-id
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CorrectStudentIdRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StudentId'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /student-id/time-zone:
    put:
      operationId: setStudentTimeZone
      description: A student ID is valid through its last day in this time zone.
      tags:
      - student-id
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StudentTimeZoneRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /support:
    get:
      operationId: getSupportContact
      tags:
      - support
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportContact'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /support-attachments/{id}:
    get:
      operationId: getSupportAttachment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - support-attachments
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /support-cases:
    get:
      operationId: listSupportCases
      description: Lists the cases by their latest message, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      tags:
      - support-cases
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportCasePage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createSupportCase
      tags:
      - support-cases
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CreateSupportCaseRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/CreateSupportCaseRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportCase'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /support-cases/{id}/messages:
    get:
      operationId: listSupportMessages
      description: Lists the messages newest first, with their case.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      tags:
      - support-cases
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportMessagePage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createSupportMessage
      description: A message reopens a closed case.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - support-cases
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CreateSupportMessageRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/CreateSupportMessageRequest'
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportMessage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /support-messages/{id}/read:
    post:
      operationId: markSupportMessageRead
      description: Marks the message and the earlier ones of its case as read.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - support-messages
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /swaps:
    post:
      operationId: createSwap
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
        required: true
      tags:
      - swaps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateSwapRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Swap'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions:
    get:
      operationId: listTransactions
      parameters:
      - in: query
        name: cardId
        schema:
          type: string
          format: uuid
        description: Includes the cards that it replaced, and any with no replacement.
      - in: query
        name: category
        schema:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          type: string
          minLength: 1
      - in: query
        name: createdBefore
        schema:
          type: string
          format: date-time
        description: Exclusive.
      - in: query
        name: createdFrom
        schema:
          type: string
          format: date-time
        description: Inclusive.
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: isDisputable
        schema:
          type: boolean
        description: False applies no filter.
      - in: query
        name: kind
        schema:
          enum:
          - load
          - swap
          - send
          - receive
          - card_purchase
          - refund
          - dispute_credit
          - cashback
          - split_payment
          type: string
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: state
        schema:
          enum:
          - pending
          - settled
          - declined
          - reversed
          type: string
          minLength: 1
      - in: query
        name: timeZone
        schema:
          type: string
          minLength: 1
          maxLength: 100
        description: Adds `dayTotals` for this IANA time zone. An unknown zone gets
          none.
      - in: query
        name: walletId
        schema:
          type: string
          format: uuid
      tags:
      - transactions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryPage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/{id}:
    get:
      operationId: getTransaction
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transactions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/{id}/annotation:
    patch:
      operationId: updateTransactionAnnotation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transactions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateTransactionAnnotationRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Annotation'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/{id}/dispute:
    post:
      operationId: createDispute
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transactions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateDisputeRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CreateDisputeRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DisputeDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/{id}/receipt-files:
    post:
      operationId: addTransactionReceipt
      description: A file that the transaction already has is not added again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transactions
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AddReceiptFileRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Annotation'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/{id}/trip:
    get:
      operationId: getTransactionTrip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transactions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionTrip'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: assignTransactionTrip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transactions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignTripRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionTrip'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips:
    get:
      operationId: listTrips
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      tags:
      - trips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripPage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createTrip
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveTripRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}:
    get:
      operationId: getTrip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: updateTrip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveTripRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteTrip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}/bookings:
    get:
      operationId: listSuggestedBookings
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Cost'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}/bookings/dismiss:
    post:
      operationId: dismissBooking
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DismissBookingRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}/cash-counts:
    post:
      operationId: countCash
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CountCashRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripDetail'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}/checklist:
    get:
      operationId: getTripChecklist
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripChecklist'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}/costs:
    get:
      operationId: listTripCosts
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      tags:
      - trips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CostPage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}/groups:
    get:
      operationId: listTripGroups
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/GroupBalance'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}/phone-time-zone:
    put:
      operationId: setPhoneTimeZone
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneTimeZoneRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}/transactions:
    get:
      operationId: listTripTransactions
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
      tags:
      - trips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionPage'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{id}/wrap-up:
    get:
      operationId: getTripWrapUp
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripWrapUp'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/current:
    get:
      operationId: getCurrentTrip
      tags:
      - trips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentTrip'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/options:
    get:
      operationId: getTripOptions
      tags:
      - trips
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripOptions'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /wallets:
    get:
      operationId: listWallets
      tags:
      - wallets
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Wallet'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /wallets/total:
    get:
      operationId: getTotalBalance
      tags:
      - wallets
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TotalBalance'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /withdrawal-quotes:
    post:
      operationId: createWithdrawalQuote
      tags:
      - withdrawal-quotes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateWithdrawalQuoteRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WithdrawalQuote'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /withdrawals:
    post:
      operationId: createWithdrawal
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
        required: true
      tags:
      - withdrawals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateWithdrawalRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Withdrawal'
          description: ''
        default:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccountClosure:
      type: object
      properties:
        state:
          enum:
          - awaiting_approval
          - completed
          type: string
        payoutAUD:
          type: string
          readOnly: true
        reviewReason:
          type: string
          nullable: true
        closedAt:
          type: string
          format: date-time
      required:
      - closedAt
      - payoutAUD
      - reviewReason
      - state
    AccountLimits:
      type: object
      properties:
        minLoadAUD:
          type: string
          readOnly: true
        maxLoadAUD:
          type: string
          readOnly: true
        dailyLoadCapAUD:
          type: string
          readOnly: true
        dailySendCapAUD:
          type: string
          readOnly: true
        dailySwapCapAUD:
          type: string
          readOnly: true
        maxSplitParticipantCount:
          type: integer
        quoteLifetimeSeconds:
          type: integer
      required:
      - dailyLoadCapAUD
      - dailySendCapAUD
      - dailySwapCapAUD
      - maxLoadAUD
      - maxSplitParticipantCount
      - minLoadAUD
      - quoteLifetimeSeconds
    ActivateCardRequest:
      type: object
      properties:
        last4:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}$
        pin:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}$
      required:
      - last4
      - pin
    AddFundingCardRequest:
      type: object
      properties:
        number:
          type: string
          minLength: 1
        expiry:
          type: string
          minLength: 1
        cvv:
          type: string
          minLength: 1
          pattern: ^[0-9]{3,4}$
      required:
      - cvv
      - expiry
      - number
    AddParticipantRequest:
      type: object
      description: |-
        `amount` comes out of the split's `unassignedAmount`, then out of the owner's share.

        An equal split needs no `amount`: the person takes over a declined or cancelled share, or the
        total is divided again.
      properties:
        mobile:
          type: string
          minLength: 1
        name:
          type: string
          description: Shown in the split until the number has an account.
          maxLength: 60
        amount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
      required:
      - mobile
    AddReceiptFileRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: PDF, JPEG, PNG or HEIC.
      required:
      - file
    Address:
      type: object
      properties:
        street:
          type: string
          maxLength: 120
        suburb:
          type: string
          maxLength: 60
        state:
          enum:
          - ACT
          - NSW
          - NT
          - QLD
          - SA
          - TAS
          - VIC
          - WA
          type: string
        postcode:
          type: string
          pattern: ^[0-9]{4}$
      required:
      - postcode
      - state
      - street
      - suburb
    AddressRequest:
      type: object
      properties:
        street:
          type: string
          minLength: 1
          maxLength: 120
        suburb:
          type: string
          minLength: 1
          maxLength: 60
        state:
          enum:
          - ACT
          - NSW
          - NT
          - QLD
          - SA
          - TAS
          - VIC
          - WA
          type: string
        postcode:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}$
      required:
      - postcode
      - state
      - street
      - suburb
    Annotation:
      type: object
      description: What the reader has added to a transaction or an expense. Nobody
        else can read it.
      properties:
        note:
          type: string
        isWork:
          type: boolean
        isSpending:
          type: boolean
          description: Whether it takes a Work tag and receipts.
          readOnly: true
        receiptFiles:
          type: array
          items:
            $ref: '#/components/schemas/ReceiptFile'
          readOnly: true
        limits:
          allOf:
          - $ref: '#/components/schemas/AnnotationLimits'
          readOnly: true
      required:
      - isSpending
      - isWork
      - limits
      - note
      - receiptFiles
    AnnotationLimits:
      type: object
      properties:
        maxNoteLength:
          type: integer
        maxReceiptCount:
          type: integer
        maxFileBytes:
          type: integer
      required:
      - maxFileBytes
      - maxNoteLength
      - maxReceiptCount
    ApplePayload:
      type: object
      properties:
        activationData:
          type: string
        encryptedPassData:
          type: string
        ephemeralPublicKey:
          type: string
      required:
      - activationData
      - encryptedPassData
      - ephemeralPublicKey
    ApprovePaymentRequest:
      type: object
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
    AssignTripRequest:
      type: object
      properties:
        tripId:
          type: string
          format: uuid
          nullable: true
          description: Null removes it from every trip.
      required:
      - tripId
    Attachment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        contentType:
          type: string
        byteCount:
          type: integer
        thumbnailDataUri:
          type: string
          nullable: true
          description: Null for a PDF.
          readOnly: true
      required:
      - byteCount
      - contentType
      - fileName
      - id
      - thumbnailDataUri
    AutoTopUp:
      type: object
      properties:
        amount:
          type: string
          readOnly: true
        dailyMax:
          type: string
          readOnly: true
        fundingCard:
          $ref: '#/components/schemas/FundingCard'
        consentedAt:
          type: string
          format: date-time
        totalToday:
          type: string
          readOnly: true
          description: The settled and pending top-ups of this Sydney day.
        isPending:
          type: boolean
          description: Whether a top-up's outcome is unknown.
        pauseMessage:
          type: string
          nullable: true
          readOnly: true
          description: Set while top-ups are paused.
        capMessage:
          type: string
          nullable: true
          readOnly: true
          description: Set while a cap allows no top-up.
      required:
      - amount
      - capMessage
      - consentedAt
      - dailyMax
      - fundingCard
      - isPending
      - pauseMessage
      - totalToday
    AutoTopUpCheck:
      type: object
      properties:
        threshold:
          type: string
          readOnly: true
        amount:
          type: string
          readOnly: true
        isPaused:
          type: boolean
      required:
      - amount
      - isPaused
      - threshold
    BankDetails:
      type: object
      description: An Australian bank account. Spaces and hyphens in a request's numbers
        are ignored.
      properties:
        accountName:
          type: string
          maxLength: 120
        bsb:
          type: string
        accountNumber:
          type: string
      required:
      - accountName
      - accountNumber
      - bsb
    BankDetailsRequest:
      type: object
      description: An Australian bank account. Spaces and hyphens in a request's numbers
        are ignored.
      properties:
        accountName:
          type: string
          minLength: 1
          maxLength: 120
        bsb:
          type: string
          minLength: 1
        accountNumber:
          type: string
          minLength: 1
      required:
      - accountName
      - accountNumber
      - bsb
    CancelCardRequest:
      type: object
      properties:
        reason:
          enum:
          - lost
          - stolen
          - fraud
          - skimmed
          - kept_by_atm
          - damaged
          - not_received
          type: string
      required:
      - reason
    Card:
      type: object
      description: The app caches this, so `expiry` comes only from `revealCard`,
        with the number and CVV.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          enum:
          - virtual
          - physical
          type: string
          readOnly: true
        state:
          enum:
          - active
          - frozen
          - ordered
          - shipped
          - inactive
          - cancelled
          type: string
          readOnly: true
        last4:
          type: string
          readOnly: true
          nullable: true
          description: Null until the card is activated.
        controls:
          allOf:
          - $ref: '#/components/schemas/CardControls'
          readOnly: true
        dailyLimitRemainingAUD:
          type: string
          readOnly: true
          nullable: true
          description: Null with no daily limit.
        dailyLimitResetSeconds:
          type: integer
          description: The seconds until `dailyLimitRemainingAUD` resets, or 0 with
            no daily limit.
          readOnly: true
        dccAllowanceSeconds:
          type: integer
          description: The seconds until the allowance of `allowDccOnce` expires,
            or 0.
          readOnly: true
        deliveryAddress:
          allOf:
          - $ref: '#/components/schemas/DeliveryAddress'
          readOnly: true
          nullable: true
        expectedOn:
          type: string
          format: date
          readOnly: true
          nullable: true
          description: Null for a virtual card.
        trackingNumber:
          type: string
          readOnly: true
          maxLength: 100
        shippedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        deliveredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - controls
      - createdAt
      - dailyLimitRemainingAUD
      - dailyLimitResetSeconds
      - dccAllowanceSeconds
      - deliveredAt
      - deliveryAddress
      - expectedOn
      - id
      - last4
      - shippedAt
      - state
      - trackingNumber
      - type
    CardControls:
      type: object
      properties:
        isOnlineEnabled:
          type: boolean
          readOnly: true
        isInStoreEnabled:
          type: boolean
          readOnly: true
        isAtmEnabled:
          type: boolean
          readOnly: true
        dailyLimitAUD:
          type: string
          readOnly: true
          nullable: true
        isDccBlocked:
          type: boolean
          readOnly: true
        usesOtherWallets:
          type: boolean
          readOnly: true
      required:
      - dailyLimitAUD
      - isAtmEnabled
      - isDccBlocked
      - isInStoreEnabled
      - isOnlineEnabled
      - usesOtherWallets
    CardProgramStatus:
      type: object
      properties:
        program:
          enum:
          - standard
          - student
          - youth
          type: string
        studentUntil:
          type: string
          format: date
          nullable: true
        isYouthEligible:
          type: boolean
        youthUntil:
          type: string
          format: date
          nullable: true
          description: The last eligible day.
        minYouthAge:
          type: integer
        maxYouthAge:
          type: integer
      required:
      - isYouthEligible
      - maxYouthAge
      - minYouthAge
      - program
      - studentUntil
      - youthUntil
    CardReport:
      type: object
      properties:
        cards:
          type: array
          items:
            $ref: '#/components/schemas/Card'
          description: What `listCards` returns.
        supportCase:
          allOf:
          - $ref: '#/components/schemas/SupportCase'
          nullable: true
          description: Null if nothing is disputed.
      required:
      - cards
      - supportCase
    CardReportPreview:
      type: object
      properties:
        nextUpdateOn:
          type: string
          format: date
          description: That of a case opened now.
      required:
      - nextUpdateOn
    CardSummary:
      type: object
      description: Identifies a card in any state. Unlike Card, it describes a cancellation.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          enum:
          - virtual
          - physical
          type: string
          readOnly: true
        state:
          enum:
          - active
          - frozen
          - ordered
          - shipped
          - inactive
          - cancelled
          type: string
          readOnly: true
        last4:
          type: string
          readOnly: true
          nullable: true
          description: Null if it was never activated.
        cancelledAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        cancellationReason:
          enum:
          - lost
          - stolen
          - fraud
          - skimmed
          - kept_by_atm
          - damaged
          - not_received
          - returned_to_sender
          - account_closed
          - ''
          type: string
          readOnly: true
      required:
      - cancellationReason
      - cancelledAt
      - id
      - last4
      - state
      - type
    CardToken:
      type: object
      description: '`blocked` is a suspension by the wallet or the issuer, which `resumeCardToken`
        cannot end.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        wallet:
          enum:
          - apple
          - google
          - other
          type: string
          readOnly: true
        deviceName:
          type: string
          readOnly: true
          maxLength: 60
        deviceType:
          enum:
          - phone
          - watch
          - other
          type: string
          readOnly: true
        status:
          enum:
          - active
          - suspended
          - resuming
          - blocked
          - deleted
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - deviceName
      - deviceType
      - id
      - status
      - wallet
    CashBalance:
      type: object
      properties:
        currency:
          type: string
        amount:
          type: string
          readOnly: true
          description: What the user should have left.
        decimalPlaces:
          type: integer
          description: The most that a count can have.
      required:
      - amount
      - currency
      - decimalPlaces
    CashbackEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        txnId:
          type: string
          format: uuid
          readOnly: true
        merchantName:
          type: string
          readOnly: true
        merchantDisplayName:
          type: string
          readOnly: true
        merchantCategory:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          type: string
          readOnly: true
        amountAUD:
          type: string
          readOnly: true
        state:
          enum:
          - pending
          - paid
          - reversed
          type: string
          readOnly: true
        payableOn:
          type: string
          format: date
          readOnly: true
        paidAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - amountAUD
      - createdAt
      - id
      - merchantCategory
      - merchantDisplayName
      - merchantName
      - paidAt
      - payableOn
      - state
      - txnId
    CashbackPage:
      type: object
      description: The totals ignore the page and the `state` filter.
      properties:
        nextCursor:
          type: string
          nullable: true
        lifetimeAUD:
          type: string
          readOnly: true
        pendingAUD:
          type: string
          readOnly: true
        paidAUD:
          type: string
          readOnly: true
        thisMonthAUD:
          type: string
          readOnly: true
        rate:
          type: string
          readOnly: true
          description: A fraction of the AUD billing amount, such as "0.02".
        pendingDays:
          type: integer
        eligibleCategories:
          type: array
          items:
            enum:
            - food
            - drinks
            - transport
            - accommodation
            - other
            type: string
        results:
          type: array
          items:
            $ref: '#/components/schemas/CashbackEntry'
      required:
      - eligibleCategories
      - lifetimeAUD
      - nextCursor
      - paidAUD
      - pendingAUD
      - pendingDays
      - rate
      - results
      - thisMonthAUD
    CashbackSummary:
      type: object
      description: The totals are net of refunds.
      properties:
        lifetimeAUD:
          type: string
          readOnly: true
        pendingAUD:
          type: string
          readOnly: true
        paidAUD:
          type: string
          readOnly: true
        thisMonthAUD:
          type: string
          readOnly: true
        rate:
          type: string
          readOnly: true
          description: A fraction of the AUD billing amount, such as "0.02".
        pendingDays:
          type: integer
        eligibleCategories:
          type: array
          items:
            enum:
            - food
            - drinks
            - transport
            - accommodation
            - other
            type: string
      required:
      - eligibleCategories
      - lifetimeAUD
      - paidAUD
      - pendingAUD
      - pendingDays
      - rate
      - thisMonthAUD
    CategorySpending:
      type: object
      properties:
        category:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          - cash
          type: string
        spentAUD:
          type: string
          readOnly: true
        purchaseCount:
          type: integer
        percent:
          type: integer
      required:
      - category
      - percent
      - purchaseCount
      - spentAUD
    ChallengedLoad:
      type: object
      description: A load that waits for the user to pass 3-D Secure.
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: string
          readOnly: true
      required:
      - amount
      - id
    ChangeAddressRequest:
      type: object
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        address:
          $ref: '#/components/schemas/AddressRequest'
      required:
      - address
    ChangePasswordRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - currentPassword
      - newPassword
    ChangePinRequest:
      type: object
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        pin:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}$
      required:
      - pin
    CloseAccountRequest:
      type: object
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        bankDetails:
          $ref: '#/components/schemas/BankDetailsRequest'
    ClosureBlocker:
      type: object
      properties:
        code:
          enum:
          - open_holds
          - open_disputes
          - pending_loads
          - pending_payouts
          - negative_balance
          - recent_password_reset
          - account_suspended
          type: string
        message:
          type: string
      required:
      - code
      - message
    ClosurePreview:
      type: object
      description: AUD values are at the latest rates. `closeAccount` uses the rates
        current when it runs.
      properties:
        blockers:
          type: array
          items:
            $ref: '#/components/schemas/ClosureBlocker'
        wallets:
          type: array
          items:
            $ref: '#/components/schemas/Wallet'
        payoutAUD:
          type: string
          readOnly: true
        requiresApproval:
          type: boolean
        reviewReason:
          type: string
          nullable: true
        requiresBankDetails:
          type: boolean
        pendingCashbackAUD:
          type: string
          readOnly: true
        groupBalances:
          type: array
          items:
            $ref: '#/components/schemas/GroupBalance'
        outcomeToken:
          type: string
      required:
      - blockers
      - groupBalances
      - outcomeToken
      - payoutAUD
      - pendingCashbackAUD
      - requiresApproval
      - requiresBankDetails
      - reviewReason
      - wallets
    ConfirmEmergencyCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - code
    ConvertedAmount:
      type: object
      description: An amount in AUD, and in the currency of the country that the user
        is in.
      properties:
        amountAUD:
          type: string
          readOnly: true
        localAmount:
          type: string
          readOnly: true
        localCurrency:
          type: string
        rateFreshness:
          allOf:
          - $ref: '#/components/schemas/RateFreshness'
          nullable: true
      required:
      - amountAUD
      - localAmount
      - localCurrency
      - rateFreshness
    CorrectStudentIdRequest:
      type: object
      description: An omitted file stays as it is.
      properties:
        institution:
          type: string
          minLength: 1
          maxLength: 120
        idNumber:
          type: string
          minLength: 1
          maxLength: 40
        validUntil:
          type: string
          format: date
        photo:
          type: string
          format: binary
          description: JPEG, PNG or HEIC.
        document:
          type: string
          format: binary
          description: PDF, JPEG, PNG or HEIC.
      required:
      - idNumber
      - institution
      - validUntil
    Cost:
      type: object
      description: What a purchase, split, expense or cash count cost the user.
      properties:
        id:
          type: string
          format: uuid
          description: That of the transaction, split, expense or count.
        source:
          enum:
          - purchase
          - split
          - expense
          - cash_count
          type: string
        expenseId:
          type: string
          format: uuid
          nullable: true
          description: Null unless it can be read.
        date:
          type: string
          format: date
        title:
          type: string
        category:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          - cash
          type: string
        localAmount:
          type: string
          readOnly: true
          description: The whole bill, net of refunds.
        currency:
          type: string
        priceAUD:
          type: string
          readOnly: true
          description: The value of `localAmount`.
        costAUD:
          type: string
          readOnly: true
          description: The user's part. For a withdrawal, what is not yet spent.
        depositAUD:
          type: string
          readOnly: true
          description: The user's part that is only a deposit on hold.
        isShared:
          type: boolean
        isFlight:
          type: boolean
      required:
      - category
      - costAUD
      - currency
      - date
      - depositAUD
      - expenseId
      - id
      - isFlight
      - isShared
      - localAmount
      - priceAUD
      - source
      - title
    CostPage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Cost'
      required:
      - nextCursor
      - results
    CountCashRequest:
      type: object
      properties:
        currency:
          type: string
          minLength: 1
        amount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
          description: The cash that the user has now.
        category:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          - null
          type: string
          nullable: true
          default: other
          description: Of any missing cash. Null takes it out of the total, as for
            a repaid debt.
      required:
      - amount
      - currency
    CreateDisputeRequest:
      type: object
      description: The reason `other` requires `note`, and `hold_not_released` requires
        `attachments`.
      properties:
        reason:
          enum:
          - unrecognized
          - duplicate_charge
          - wrong_amount
          - not_received
          - not_as_described
          - refund_missing
          - cash_not_dispensed
          - hold_not_released
          - other
          type: string
        note:
          type: string
          maxLength: 1000
        amount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
          description: In the local currency. Defaults to all that can be reported.
        attachments:
          type: array
          items:
            type: string
            format: binary
          description: PDF, JPEG, PNG or HEIC.
          maxItems: 5
      required:
      - reason
    CreateExpenseRequest:
      type: object
      description: |-
        By default the caller paid in cash, and every current member has an equal share.

        `mode` defaults to `amounts` or `weights` if a share has that field.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        amount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        currency:
          type: string
          minLength: 1
          description: AUD, or any currency of `listRates`.
        category:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          type: string
        date:
          type: string
          format: date
        paymentMethod:
          enum:
          - card
          - cash
          type: string
        unitsPerAUD:
          type: string
          pattern: ^[0-9]{1,8}(\.[0-9]{1,20})?$
          description: Overrides the rate of `date`.
        payerMemberId:
          type: string
          format: uuid
        mode:
          enum:
          - equal
          - weights
          - amounts
          type: string
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ShareInputRequest'
        id:
          type: string
          format: uuid
          description: Chosen by the client. A repeat creates nothing and returns
            the current expense.
        groupId:
          type: string
          format: uuid
          nullable: true
          description: Without it, the expense is personal.
        sourceTransactionId:
          type: string
          format: uuid
          description: The caller's card purchase. `amount` and `currency` must be
            its whole price.
      required:
      - amount
      - category
      - currency
      - date
      - id
      - title
    CreateGroupRequest:
      type: object
      description: The caller is added as the first member. Repeated numbers are merged.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        members:
          type: array
          items:
            $ref: '#/components/schemas/MemberInputRequest'
      required:
      - members
      - name
    CreateLoadRequest:
      type: object
      properties:
        amount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        fundingCardId:
          type: string
          format: uuid
        supportsChallenge:
          type: boolean
          description: Unless true, a load that needs 3-D Secure is declined.
      required:
      - amount
      - fundingCardId
    CreatePayeeRequest:
      type: object
      description: An `app_user` takes `mobile`. A `bank` payee takes `name`, `bsb`
        and `accountNumber`.
      properties:
        kind:
          enum:
          - app_user
          - bank
          type: string
        mobile:
          type: string
          minLength: 1
        name:
          type: string
          minLength: 1
          maxLength: 120
        bsb:
          type: string
          minLength: 1
        accountNumber:
          type: string
          minLength: 1
        allowsRename:
          type: boolean
          description: Without it, a bank account that is saved under another name
            gets a 409.
      required:
      - kind
    CreateQuoteRequest:
      type: object
      description: Takes exactly one of `sellAmount` and `buyAmount`.
      properties:
        fromCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        toCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        sellAmount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        buyAmount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
      required:
      - fromCurrency
      - toCurrency
    CreateRateTargetRequest:
      type: object
      description: With `sellAmount` the target swaps that amount once. Without it,
        it only notifies.
      properties:
        fromCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        toCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        targetRate:
          type: string
          pattern: ^[0-9]{1,8}(\.[0-9]{1,20})?$
          description: Units of `toCurrency` per unit of `fromCurrency`.
        sellAmount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
      required:
      - fromCurrency
      - targetRate
      - toCurrency
    CreateSendRequest:
      type: object
      description: Takes exactly one of `mobile` and `payeeId`.
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        quoteId:
          type: string
          format: uuid
          description: 'To pay from another wallet: a quote whose `buyAmount` is what
            the wallet in the payment''s currency lacks, or the whole payment.'
        mobile:
          type: string
          minLength: 1
        payeeId:
          type: string
          format: uuid
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        amount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        reference:
          type: string
          maxLength: 140
      required:
      - amount
      - currency
    CreateSignInChallengeRequest:
      type: object
      properties:
        hardwareId:
          type: string
          minLength: 1
          maxLength: 100
        deviceSecret:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - deviceSecret
      - hardwareId
    CreateSplitRequest:
      type: object
      description: |-
        `participants` is everyone with a share, the signed-in owner only if their mobile is listed.

        `equal`: entries have no `amount`, and repeated numbers are merged.

        `custom`: every entry has an `amount`, and they sum to `total`.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        total:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        mode:
          enum:
          - equal
          - custom
          type: string
        participants:
          type: array
          items:
            $ref: '#/components/schemas/SplitParticipantRequest'
        sourceTransactionId:
          type: string
          format: uuid
          description: The owner's card purchase that is being split.
      required:
      - currency
      - mode
      - participants
      - title
      - total
    CreateSupportCaseRequest:
      type: object
      properties:
        topic:
          enum:
          - card
          - payment
          - transfer
          - identity
          - account
          - other
          type: string
        text:
          type: string
          minLength: 1
          maxLength: 4000
        attachments:
          type: array
          items:
            type: string
            format: binary
          description: PDF, JPEG, PNG or HEIC.
          maxItems: 5
      required:
      - text
      - topic
    CreateSupportMessageRequest:
      type: object
      description: '`text` is required unless the message has an attachment.'
      properties:
        text:
          type: string
          maxLength: 4000
        attachments:
          type: array
          items:
            type: string
            format: binary
          description: PDF, JPEG, PNG or HEIC.
          maxItems: 5
    CreateSwapRequest:
      type: object
      properties:
        quoteId:
          type: string
          format: uuid
      required:
      - quoteId
    CreateWithdrawalQuoteRequest:
      type: object
      properties:
        currencies:
          type: array
          items:
            enum:
            - AUD
            - USD
            - EUR
            - GBP
            - NZD
            - JPY
            - SGD
            - THB
            - IDR
            - CAD
            - HKD
            - CHF
            - CNY
            - KRW
            - MYR
            - PHP
            - INR
            - VND
            - FJD
            - AED
            - ZAR
            type: string
          maxItems: 21
          minItems: 1
        audAmount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
          description: What to take from the AUD wallet, instead of its balance.
      required:
      - currencies
    CreateWithdrawalRequest:
      type: object
      description: '`amount` and `quoteIds` are those of a withdrawal quote.'
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        payeeId:
          type: string
          format: uuid
          description: The own bank account that the user reviewed.
        amount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        quoteIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 21
      required:
      - amount
      - payeeId
      - quoteIds
    CurrencyRate:
      type: object
      properties:
        currency:
          type: string
        name:
          type: string
        countries:
          type: array
          items:
            type: string
          description: ISO 3166 codes of the countries that use it.
        unitsPerAUD:
          type: string
          readOnly: true
        publishedAt:
          type: string
          format: date-time
        isStale:
          type: boolean
          description: Whether a swap cannot use the rate.
        rateFreshness:
          $ref: '#/components/schemas/RateFreshness'
        decimalPlaces:
          type: integer
          description: The decimals of a merchant's price.
        walletDecimalPlaces:
          type: integer
          nullable: true
          description: Null for a currency with no wallet.
      required:
      - countries
      - currency
      - decimalPlaces
      - isStale
      - name
      - publishedAt
      - rateFreshness
      - unitsPerAUD
      - walletDecimalPlaces
    CurrentTrip:
      type: object
      description: The active trip, else one that has just ended and is due its wrap-up.
      properties:
        trip:
          allOf:
          - $ref: '#/components/schemas/TripDetail'
          nullable: true
      required:
      - trip
    DaySpending:
      type: object
      properties:
        date:
          type: string
          format: date
        spentAUD:
          type: string
          readOnly: true
      required:
      - date
      - spentAUD
    DayTotal:
      type: object
      properties:
        date:
          type: string
          format: date
        totalAUD:
          type: string
          readOnly: true
      required:
      - date
      - totalAUD
    DeliveryAddress:
      type: object
      description: With no `country` it is in Australia, where `state` and `postcode`
        are those of Address.
      properties:
        country:
          type: string
          description: ISO 3166-1 alpha-2.
        hotel:
          type: string
          maxLength: 80
        street:
          type: string
          maxLength: 120
        suburb:
          type: string
          maxLength: 60
        state:
          type: string
          maxLength: 60
        postcode:
          type: string
          maxLength: 12
      required:
      - street
      - suburb
    DeliveryAddressRequest:
      type: object
      description: With no `country` it is in Australia, where `state` and `postcode`
        are those of Address.
      properties:
        country:
          type: string
          minLength: 1
          description: ISO 3166-1 alpha-2.
        hotel:
          type: string
          maxLength: 80
        street:
          type: string
          minLength: 1
          maxLength: 120
        suburb:
          type: string
          minLength: 1
          maxLength: 60
        state:
          type: string
          maxLength: 60
        postcode:
          type: string
          maxLength: 12
      required:
      - street
      - suburb
    Destination:
      type: object
      properties:
        country:
          type: string
        name:
          type: string
        currency:
          type: string
          nullable: true
        timeZones:
          type: array
          items:
            type: string
        defaultTimeZone:
          type: string
      required:
      - country
      - currency
      - defaultTimeZone
      - name
      - timeZones
    Device:
      type: object
      description: A known device. `lastActiveAt` is null while it is signed out.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 100
        isCurrent:
          type: boolean
          readOnly: true
        hasBiometricKey:
          type: boolean
          readOnly: true
        lastActiveAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - hasBiometricKey
      - id
      - isCurrent
      - lastActiveAt
      - name
    DismissBookingRequest:
      type: object
      properties:
        costId:
          type: string
          format: uuid
      required:
      - costId
    Dispute:
      type: object
      properties:
        id:
          type: string
          format: uuid
        caseId:
          type: string
          format: uuid
        number:
          type: integer
        nextUpdateOn:
          type: string
          format: date
          nullable: true
        transactionId:
          type: string
          format: uuid
        merchantName:
          type: string
        merchantDisplayName:
          type: string
        reason:
          enum:
          - unrecognized
          - duplicate_charge
          - wrong_amount
          - not_received
          - not_as_described
          - refund_missing
          - cash_not_dispensed
          - hold_not_released
          - other
          type: string
        note:
          type: string
        amount:
          type: string
          readOnly: true
          description: What the user reported.
        currency:
          type: string
        chargedAmount:
          type: string
          readOnly: true
          description: 'While it is open: the captured part of the claim now.'
        heldAmount:
          type: string
          readOnly: true
          description: 'While it is open: the hold that joins the claim if captured.'
        creditedAmount:
          type: string
          readOnly: true
        localCurrency:
          type: string
          description: The purchase's currency now.
        state:
          enum:
          - open
          - upheld
          - rejected
          type: string
        resolutionNote:
          type: string
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - amount
      - caseId
      - chargedAmount
      - createdAt
      - creditedAmount
      - currency
      - heldAmount
      - id
      - localCurrency
      - merchantDisplayName
      - merchantName
      - nextUpdateOn
      - note
      - number
      - reason
      - resolutionNote
      - resolvedAt
      - state
      - transactionId
    DisputeDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        caseId:
          type: string
          format: uuid
        number:
          type: integer
        nextUpdateOn:
          type: string
          format: date
          nullable: true
        transactionId:
          type: string
          format: uuid
        merchantName:
          type: string
        merchantDisplayName:
          type: string
        reason:
          enum:
          - unrecognized
          - duplicate_charge
          - wrong_amount
          - not_received
          - not_as_described
          - refund_missing
          - cash_not_dispensed
          - hold_not_released
          - other
          type: string
        note:
          type: string
        amount:
          type: string
          readOnly: true
          description: What the user reported.
        currency:
          type: string
        chargedAmount:
          type: string
          readOnly: true
          description: 'While it is open: the captured part of the claim now.'
        heldAmount:
          type: string
          readOnly: true
          description: 'While it is open: the hold that joins the claim if captured.'
        creditedAmount:
          type: string
          readOnly: true
        localCurrency:
          type: string
          description: The purchase's currency now.
        state:
          enum:
          - open
          - upheld
          - rejected
          type: string
        resolutionNote:
          type: string
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        requiresEvidence:
          type: boolean
          description: Whether it is open, and the issuer waits for more evidence.
          readOnly: true
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/DisputeStep'
          readOnly: true
      required:
      - amount
      - caseId
      - chargedAmount
      - createdAt
      - creditedAmount
      - currency
      - heldAmount
      - id
      - localCurrency
      - merchantDisplayName
      - merchantName
      - nextUpdateOn
      - note
      - number
      - reason
      - requiresEvidence
      - resolutionNote
      - resolvedAt
      - state
      - timeline
      - transactionId
    DisputeStep:
      type: object
      properties:
        type:
          enum:
          - reported
          - filed
          - evidence_required
          - won
          - lost
          - upheld
          - rejected
          - held
          - raised
          - charged
          - released
          - charge_reversed
          - refund_announced
          - refund_cancelled
          - refunded
          - refund_reversed
          type: string
        occurredAt:
          type: string
          format: date-time
        amount:
          type: string
          readOnly: true
          nullable: true
        currency:
          type: string
      required:
      - amount
      - currency
      - occurredAt
      - type
    EmergencyCode:
      type: object
      description: The only response that contains `code`.
      properties:
        code:
          type: string
        pageUrl:
          type: string
          format: uri
      required:
      - code
      - pageUrl
    EmergencyCodeStatus:
      type: object
      properties:
        state:
          enum:
          - not_issued
          - unconfirmed
          - active
          - used
          type: string
        pageUrl:
          type: string
          format: uri
        issuedAt:
          type: string
          format: date-time
          nullable: true
        usedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - issuedAt
      - pageUrl
      - state
      - usedAt
    EnrolBiometricKeyRequest:
      type: object
      description: '`publicKey` is an RSA key as base64 DER SubjectPublicKeyInfo.'
      properties:
        publicKey:
          type: string
          minLength: 1
          maxLength: 1000
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
      - publicKey
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    ErrorReportRequest:
      type: object
      properties:
        platform:
          enum:
          - android
          - ios
          type: string
        appVersion:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,4}(\.[0-9]{1,4}){1,2}(-[a-z0-9.]{1,20})?$
        operation:
          type: string
          minLength: 1
          description: What the app was doing.
          pattern: ^[A-Za-z_]{1,60}$
        errorName:
          type: string
          minLength: 1
          pattern: ^[A-Za-z_]{1,60}$
        errorCode:
          type: string
          minLength: 1
          pattern: ^[A-Za-z_]{1,60}$
        stack:
          description: Up to 20 frames as `function@line:column`, separated by spaces.
          oneOf:
          - type: string
            pattern: ^([A-Za-z0-9_]{1,60}@[0-9]{1,9}:[0-9]{1,9}( |$)){0,20}$
          - type: string
            maxLength: 0
      required:
      - appVersion
      - operation
      - platform
      - stack
    Expense:
      type: object
      properties:
        id:
          type: string
          format: uuid
        groupId:
          type: string
          format: uuid
          nullable: true
        version:
          type: integer
        title:
          type: string
        category:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          type: string
        date:
          type: string
          format: date
        paymentMethod:
          enum:
          - card
          - cash
          type: string
        amount:
          type: string
          readOnly: true
          description: Zero after a purchase's whole refund or reversal.
        currency:
          type: string
        amountAUD:
          type: string
          readOnly: true
        unitsPerAUD:
          type: string
          readOnly: true
        rateSource:
          enum:
          - purchase
          - daily
          - custom
          type: string
        payerMemberId:
          type: string
          format: uuid
          nullable: true
        mode:
          enum:
          - equal
          - weights
          - amounts
          type: string
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ExpenseShare'
        isAuthor:
          type: boolean
          readOnly: true
        sourceTransactionId:
          type: string
          format: uuid
          nullable: true
          description: Null unless the reader made the purchase.
          readOnly: true
        isDeleted:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - amount
      - amountAUD
      - category
      - createdAt
      - currency
      - date
      - groupId
      - id
      - isAuthor
      - isDeleted
      - mode
      - payerMemberId
      - paymentMethod
      - rateSource
      - shares
      - sourceTransactionId
      - title
      - unitsPerAUD
      - version
    ExpenseExportFile:
      type: object
      properties:
        fileName:
          type: string
        mediaType:
          type: string
        rowCount:
          type: integer
        totalAUD:
          type: string
          readOnly: true
          description: The user's own cost.
        pendingAUD:
          type: string
          readOnly: true
          description: Part of `totalAUD`.
        depositAUD:
          type: string
          readOnly: true
          description: Not in `totalAUD`.
        receiptCount:
          type: integer
          description: The receipts inside the file.
        receiptByteCount:
          type: integer
          description: About what they add to its size.
      required:
      - depositAUD
      - fileName
      - mediaType
      - pendingAUD
      - receiptByteCount
      - receiptCount
      - rowCount
      - totalAUD
    ExpensePage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Expense'
        days:
          type: array
          items:
            $ref: '#/components/schemas/DayTotal'
          description: The whole total of each date in `results`.
      required:
      - days
      - nextCursor
      - results
    ExpenseShare:
      type: object
      properties:
        memberId:
          type: string
          format: uuid
        weight:
          type: string
          readOnly: true
          description: As entered, if the expense's mode is `weights`.
        amount:
          type: string
          readOnly: true
        amountAUD:
          type: string
          readOnly: true
      required:
      - amount
      - amountAUD
      - memberId
      - weight
    Fees:
      type: object
      description: Curlew's own fees. An ATM's operator can add theirs.
      properties:
        accountAUD:
          type: string
          readOnly: true
        loadAUD:
          type: string
          readOnly: true
        swapAUD:
          type: string
          readOnly: true
        sendAUD:
          type: string
          readOnly: true
        foreignPurchaseAUD:
          type: string
          readOnly: true
        atmWithdrawalAUD:
          type: string
          readOnly: true
        physicalCardAUD:
          type: string
          readOnly: true
        accountClosureAUD:
          type: string
          readOnly: true
      required:
      - accountAUD
      - accountClosureAUD
      - atmWithdrawalAUD
      - foreignPurchaseAUD
      - loadAUD
      - physicalCardAUD
      - sendAUD
      - swapAUD
    FetchApplePayloadRequest:
      type: object
      description: Each value is base64, and the leaf certificate is first.
      properties:
        certificates:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 4096
          maxItems: 5
          minItems: 1
        nonce:
          type: string
          minLength: 1
          maxLength: 1024
        nonceSignature:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - certificates
      - nonce
      - nonceSignature
    FetchGooglePayloadRequest:
      type: object
      properties:
        deviceId:
          type: string
          minLength: 1
          maxLength: 1024
        walletAccountId:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - deviceId
      - walletAccountId
    FieldChange:
      type: object
      description: '`before` and `after` are display texts. A mobile number is its
        last digits, or blank.'
      properties:
        field:
          enum:
          - name
          - mobile
          - title
          - amount
          - rate
          - category
          - date
          - payer
          - payment_method
          - mode
          - shares
          type: string
        before:
          type: string
        after:
          type: string
      required:
      - after
      - before
      - field
    FlightBanner:
      type: object
      properties:
        offer:
          allOf:
          - $ref: '#/components/schemas/Offer'
          nullable: true
      required:
      - offer
    FundingCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        brand:
          enum:
          - visa
          - mastercard
          type: string
          readOnly: true
        last4:
          type: string
          readOnly: true
          maxLength: 4
        isDeclined:
          type: boolean
          readOnly: true
      required:
      - brand
      - id
      - isDeclined
      - last4
    FundingSwap:
      type: object
      properties:
        transactionId:
          type: string
          format: uuid
        fromCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        toCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        sellAmount:
          type: string
          readOnly: true
        buyAmount:
          type: string
          readOnly: true
        rate:
          type: string
          readOnly: true
      required:
      - buyAmount
      - fromCurrency
      - rate
      - sellAmount
      - toCurrency
      - transactionId
    GetClosureOutcomeRequest:
      type: object
      properties:
        outcomeToken:
          type: string
          minLength: 1
          maxLength: 200
        idempotencyKey:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
      required:
      - outcomeToken
    GooglePayload:
      type: object
      properties:
        opaquePaymentCard:
          type: string
      required:
      - opaquePaymentCard
    Group:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        myMemberId:
          type: string
          format: uuid
        myBalanceAUD:
          type: string
          readOnly: true
        expenseCount:
          type: integer
        totalAUD:
          type: string
          readOnly: true
        members:
          type: array
          items:
            $ref: '#/components/schemas/GroupMember'
        suggestedPayments:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedPayment'
        updatedAt:
          type: string
          format: date-time
      required:
      - expenseCount
      - id
      - members
      - myBalanceAUD
      - myMemberId
      - name
      - suggestedPayments
      - totalAUD
      - updatedAt
    GroupBalance:
      type: object
      description: 'The reader''s balance in a group: positive if they are owed money.'
      properties:
        groupId:
          type: string
          format: uuid
        groupName:
          type: string
        balanceAUD:
          type: string
          readOnly: true
      required:
      - balanceAUD
      - groupId
      - groupName
    GroupChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - group_renamed
          - member_added
          - member_edited
          - member_joined
          - member_declined
          - member_left
          - member_removed
          - member_restored
          - expense_added
          - expense_edited
          - expense_repriced
          - expense_deleted
          - payment_added
          - payment_rejected
          type: string
        actor:
          allOf:
          - $ref: '#/components/schemas/MemberReference'
          nullable: true
          description: Null for `expense_repriced` and `member_restored`.
        subjectName:
          type: string
          description: The name of the group, the member or a payment's sender, or
            an expense's title.
        amountAUD:
          type: string
          readOnly: true
          nullable: true
        expenseId:
          type: string
          format: uuid
          nullable: true
        payment:
          allOf:
          - $ref: '#/components/schemas/GroupPayment'
          nullable: true
        fieldChanges:
          type: array
          items:
            $ref: '#/components/schemas/FieldChange'
        createdAt:
          type: string
          format: date-time
      required:
      - actor
      - amountAUD
      - createdAt
      - expenseId
      - fieldChanges
      - id
      - kind
      - payment
      - subjectName
    GroupChangePage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/GroupChange'
      required:
      - nextCursor
      - results
    GroupDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        myMemberId:
          type: string
          format: uuid
        myBalanceAUD:
          type: string
          readOnly: true
        expenseCount:
          type: integer
        totalAUD:
          type: string
          readOnly: true
        members:
          type: array
          items:
            $ref: '#/components/schemas/GroupMember'
        suggestedPayments:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedPayment'
        updatedAt:
          type: string
          format: date-time
        removedMembers:
          type: array
          items:
            $ref: '#/components/schemas/MemberReference'
        expenses:
          allOf:
          - $ref: '#/components/schemas/ExpensePage'
          description: The first page of `listExpenses`.
        shareablePurchases:
          type: array
          items:
            $ref: '#/components/schemas/ShareablePurchase'
          description: The reader's recent card purchases that are in no group or
            split.
        exportFileName:
          type: string
          readOnly: true
      required:
      - expenseCount
      - expenses
      - exportFileName
      - id
      - members
      - myBalanceAUD
      - myMemberId
      - name
      - removedMembers
      - shareablePurchases
      - suggestedPayments
      - totalAUD
      - updatedAt
    GroupInvitation:
      type: object
      description: '`inviterName` is null if the reader had left, and their balance
        has changed since.'
      properties:
        groupId:
          type: string
          format: uuid
        groupName:
          type: string
        balanceAUD:
          type: string
          readOnly: true
        inviterName:
          type: string
          nullable: true
        memberCount:
          type: integer
          readOnly: true
      required:
      - balanceAUD
      - groupId
      - groupName
      - inviterName
      - memberCount
    GroupLimits:
      type: object
      properties:
        minMemberCount:
          type: integer
        maxMemberCount:
          type: integer
        maxExpenseCount:
          type: integer
        maxExpenseAUD:
          type: string
          readOnly: true
        maxNameLength:
          type: integer
        maxTitleLength:
          type: integer
        maxWeight:
          type: integer
      required:
      - maxExpenseAUD
      - maxExpenseCount
      - maxMemberCount
      - maxNameLength
      - maxTitleLength
      - maxWeight
      - minMemberCount
    GroupMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        state:
          enum:
          - guest
          - invited
          - active
          - removed
          type: string
        balanceAUD:
          type: string
          readOnly: true
          description: Positive if the member is owed money.
        invitedAccountName:
          type: string
          nullable: true
          description: Whom the invitation reached, which reveals a mistyped number.
          readOnly: true
        mobileLastDigits:
          type: string
          nullable: true
        linkUrl:
          type: string
          nullable: true
        nextReminderAt:
          type: string
          format: date-time
          nullable: true
      required:
      - balanceAUD
      - id
      - invitedAccountName
      - linkUrl
      - mobileLastDigits
      - name
      - nextReminderAt
      - state
    GroupOverview:
      type: object
      description: The AUD totals cover joined groups, and open one-off splits at
        the latest rates.
      properties:
        netAUD:
          type: string
          readOnly: true
          description: Positive if the reader is owed more than they owe.
        owedToMeAUD:
          type: string
          readOnly: true
        owedByMeAUD:
          type: string
          readOnly: true
        groups:
          type: array
          items:
            $ref: '#/components/schemas/Group'
          description: Most recently changed first.
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/GroupInvitation'
      required:
      - groups
      - invitations
      - netAUD
      - owedByMeAUD
      - owedToMeAUD
    GroupPayment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fromMember:
          $ref: '#/components/schemas/MemberReference'
        toMember:
          $ref: '#/components/schemas/MemberReference'
        amountAUD:
          type: string
          readOnly: true
        isFromWallet:
          type: boolean
        transactionId:
          type: string
          format: uuid
          nullable: true
          description: Null unless the reader sent the payment from a wallet.
          readOnly: true
        canReject:
          type: boolean
          readOnly: true
        rejectedAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - amountAUD
      - canReject
      - createdAt
      - fromMember
      - id
      - isFromWallet
      - rejectedAt
      - toMember
      - transactionId
    GroupPaymentPage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/GroupPayment'
      required:
      - nextCursor
      - results
    GroupTrip:
      type: object
      properties:
        trip:
          allOf:
          - $ref: '#/components/schemas/TripReference'
          nullable: true
      required:
      - trip
    HistoryDayTotal:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
        spentAUD:
          type: string
          readOnly: true
          description: Card payments and cash, without deposits on hold.
      required:
      - spentAUD
      - startsAt
    HistoryPage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
        dayTotals:
          type: array
          items:
            $ref: '#/components/schemas/HistoryDayTotal'
          description: 'For each day of `results` with spending: its matches on all
            pages.'
      required:
      - nextCursor
      - results
    Hold:
      type: object
      description: What a purchase holds in one wallet. An increment can add a hold
        in the AUD wallet.
      properties:
        transactionId:
          type: string
          format: uuid
        walletId:
          type: string
          format: uuid
        merchantName:
          type: string
        merchantDisplayName:
          type: string
        merchantCategory:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          type: string
        amount:
          type: string
          readOnly: true
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        releaseAt:
          type: string
          format: date-time
          description: The latest time at which the hold is released.
        createdAt:
          type: string
          format: date-time
      required:
      - amount
      - createdAt
      - currency
      - merchantCategory
      - merchantDisplayName
      - merchantName
      - releaseAt
      - transactionId
      - walletId
    Home:
      type: object
      description: Has `resourceVersions`, and the requested sections.
      properties:
        resourceVersions:
          type: object
          additionalProperties:
            type: string
          description: The `version` of each resource's last live event.
        currentUser:
          $ref: '#/components/schemas/User'
        wallets:
          type: array
          items:
            $ref: '#/components/schemas/Wallet'
        totalBalance:
          $ref: '#/components/schemas/TotalBalance'
        holds:
          type: array
          items:
            $ref: '#/components/schemas/Hold'
        recentTransactions:
          $ref: '#/components/schemas/RecentTransactions'
        recentExpenses:
          type: array
          items:
            $ref: '#/components/schemas/Expense'
          description: The caller's cash expenses that can be among the five newest
            rows.
        cashbackSummary:
          $ref: '#/components/schemas/CashbackSummary'
        cards:
          type: array
          items:
            $ref: '#/components/schemas/Card'
        openPaymentApprovals:
          type: array
          items:
            $ref: '#/components/schemas/PaymentApproval'
        challengedLoads:
          type: array
          items:
            $ref: '#/components/schemas/ChallengedLoad'
        splitSummary:
          $ref: '#/components/schemas/SplitSummary'
        currentTrip:
          $ref: '#/components/schemas/CurrentTrip'
        nextTrip:
          $ref: '#/components/schemas/NextTrip'
        unreadCount:
          $ref: '#/components/schemas/UnreadCount'
      required:
      - resourceVersions
    IssueEmergencyCodeRequest:
      type: object
      description: With `requiresConfirmation`, the state is `unconfirmed` until `confirmEmergencyCode`.
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        requiresConfirmation:
          type: boolean
    Load:
      type: object
      description: The receipt of a settled load. Every amount is in AUD.
      properties:
        transactionId:
          type: string
          format: uuid
        receiptNumber:
          type: string
        amount:
          type: string
          readOnly: true
        fee:
          type: string
          readOnly: true
        newBalance:
          type: string
          readOnly: true
        isFirstLoad:
          type: boolean
        fundingCard:
          $ref: '#/components/schemas/FundingCard'
        createdAt:
          type: string
          format: date-time
      required:
      - amount
      - createdAt
      - fee
      - fundingCard
      - isFirstLoad
      - newBalance
      - receiptNumber
      - transactionId
    LoadChallenge:
      type: object
      properties:
        url:
          type: string
          description: The bank's page.
        returnUrl:
          type: string
          description: Where that page ends. Then call `getLoad`.
      required:
      - returnUrl
      - url
    LoadLimits:
      type: object
      description: |-
        Every amount is in AUD. A pending load, from any day or device, may still be charged.

        The pending totals omit the loads that wait for 3-D Secure, which Home lists.
      properties:
        minAmount:
          type: string
          readOnly: true
        maxAmount:
          type: string
          readOnly: true
        dailyCap:
          type: string
          readOnly: true
        remainingToday:
          type: string
          readOnly: true
        fee:
          type: string
          readOnly: true
        pendingCount:
          type: integer
        pendingAmount:
          type: string
          readOnly: true
      required:
      - dailyCap
      - fee
      - maxAmount
      - minAmount
      - pendingAmount
      - pendingCount
      - remainingToday
    LoadStatus:
      type: object
      description: '`challenge`, `receipt` and `declineMessage` are each set in one
        `status`.'
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - action_required
          - in_review
          - settled
          - declined
          type: string
        amount:
          type: string
          readOnly: true
        fundingCard:
          $ref: '#/components/schemas/FundingCard'
        challenge:
          allOf:
          - $ref: '#/components/schemas/LoadChallenge'
          nullable: true
          readOnly: true
        receipt:
          allOf:
          - $ref: '#/components/schemas/Load'
          nullable: true
          readOnly: true
        declineMessage:
          type: string
          nullable: true
          readOnly: true
      required:
      - amount
      - challenge
      - declineMessage
      - fundingCard
      - id
      - receipt
      - status
    Login:
      type: object
      description: '`deviceSecret` is null when the device keeps the secret that it
        already has.'
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        deviceSecret:
          type: string
          nullable: true
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - deviceSecret
      - refreshToken
      - user
    LookUpRecipientRequest:
      type: object
      properties:
        mobile:
          type: string
          minLength: 1
      required:
      - mobile
    LowBalanceRule:
      type: object
      description: With `topUp` the rule loads money, with only `threshold` it alerts,
        and else it is off.
      properties:
        threshold:
          type: string
          readOnly: true
          nullable: true
        topUp:
          allOf:
          - $ref: '#/components/schemas/AutoTopUp'
          nullable: true
      required:
      - threshold
      - topUp
    MemberInputRequest:
      type: object
      description: The account that owns `mobile` is invited. Anyone else is a guest.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        mobile:
          type: string
          nullable: true
          minLength: 1
      required:
      - name
    MemberReference:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    MessageLimits:
      type: object
      properties:
        maxAttachmentCount:
          type: integer
        maxFileBytes:
          type: integer
      required:
      - maxAttachmentCount
      - maxFileBytes
    MoneyActionOutcome:
      type: object
      description: The stored response. `statusCode` and `body` are null while the
        action is in progress.
      properties:
        key:
          type: string
          readOnly: true
          maxLength: 255
        statusCode:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          nullable: true
        body:
          nullable: true
          readOnly: true
      required:
      - body
      - key
      - statusCode
    MyOffers:
      type: object
      description: Each list is latest first, and omits offers that are no longer
        available.
      properties:
        saved:
          type: array
          items:
            $ref: '#/components/schemas/OfferDetail'
        used:
          type: array
          items:
            $ref: '#/components/schemas/OfferDetail'
      required:
      - saved
      - used
    NextTrip:
      type: object
      properties:
        trip:
          allOf:
          - $ref: '#/components/schemas/Trip'
          nullable: true
          description: The upcoming trip that starts first.
        hasTrips:
          type: boolean
      required:
      - hasTrips
      - trip
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        category:
          enum:
          - purchases
          - payments
          - splits
          - cashback
          - rates
          - account
          - security
          type: string
          readOnly: true
        kind:
          enum:
          - purchase
          - purchase_declined
          - refund
          - payment_approval
          - load
          - pending
          - payment_failed
          - money_received
          - money_taken
          - bank_transfer
          - balance_correction
          - low_balance
          - auto_top_up
          - cashback
          - swap
          - rate_target
          - split
          - reminder
          - settled
          - request_cancelled
          - group
          - expense
          - card_ready
          - card_delivery
          - card_frozen
          - card_cancelled
          - pin_changed
          - phone_wallet
          - sign_in
          - security
          - personal_details
          - student
          - support
          - dispute
          - null
          type: string
          readOnly: true
          nullable: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        subjectType:
          enum:
          - transaction
          - load
          - low_balance_rule
          - card
          - cancelled_card
          - phone_wallets
          - split
          - group
          - group_invitation
          - expense
          - cashback
          - student_id
          - card_program
          - rate_target
          - payment_approval
          - support_case
          - account
          - personal_details
          - security
          type: string
          readOnly: true
        subjectId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        resources:
          type: array
          items:
            enum:
            - account
            - security
            - ledger
            - funding_cards
            - cards
            - payment_approvals
            - payees
            - splits
            - groups
            - notifications
            - card_program
            - offers
            - support
            - trips
            - rate_targets
            type: string
          readOnly: true
          description: What changed with this notification.
        readAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - category
      - createdAt
      - id
      - kind
      - readAt
      - resources
      - subjectId
      - subjectType
      - title
    NotificationPage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - nextCursor
      - results
    NotificationPoll:
      type: object
      properties:
        notifications:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
          description: Newest first. An item can repeat in the next poll.
        cursor:
          type: string
          format: date-time
      required:
      - cursor
      - notifications
    NotificationPreference:
      type: object
      description: A muted category's notifications reach the inbox, with no push
        message.
      properties:
        category:
          enum:
          - purchases
          - payments
          - splits
          - cashback
          - rates
          - account
          - security
          type: string
        isMuted:
          type: boolean
        canMute:
          type: boolean
      required:
      - canMute
      - category
      - isMuted
    Offer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        partner:
          type: string
        title:
          type: string
        category:
          enum:
          - stays
          - food
          - tours
          - transport
          - flights
          - entertainment
          - shopping
          - tech
          - wellbeing
          type: string
        audience:
          enum:
          - student
          - youth
          - all
          type: string
        imageUrl:
          type: string
          nullable: true
        expiresAt:
          type: string
          format: date
          description: The last valid day in Sydney.
        discountPct:
          type: number
          format: double
          nullable: true
        isFlight:
          type: boolean
        isExclusive:
          type: boolean
          description: From a card-network partner.
        city:
          type: string
          nullable: true
        distanceMetres:
          type: integer
          nullable: true
          description: Null without `near`.
        usedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - audience
      - category
      - city
      - discountPct
      - distanceMetres
      - expiresAt
      - id
      - imageUrl
      - isExclusive
      - isFlight
      - partner
      - title
      - usedAt
    OfferCity:
      type: object
      properties:
        name:
          type: string
        country:
          type: string
          nullable: true
        countryName:
          type: string
          nullable: true
          readOnly: true
      required:
      - country
      - countryName
      - name
    OfferCounts:
      type: object
      description: The number of offers that the user would see today with each card.
      properties:
        studentCount:
          type: integer
        youthCount:
          type: integer
      required:
      - studentCount
      - youthCount
    OfferDetail:
      type: object
      description: Has a `code`, an https `url`, or both.
      properties:
        id:
          type: string
          format: uuid
        partner:
          type: string
        title:
          type: string
        category:
          enum:
          - stays
          - food
          - tours
          - transport
          - flights
          - entertainment
          - shopping
          - tech
          - wellbeing
          type: string
        audience:
          enum:
          - student
          - youth
          - all
          type: string
        imageUrl:
          type: string
          nullable: true
        expiresAt:
          type: string
          format: date
          description: The last valid day in Sydney.
        discountPct:
          type: number
          format: double
          nullable: true
        isFlight:
          type: boolean
        isExclusive:
          type: boolean
          description: From a card-network partner.
        city:
          type: string
          nullable: true
        distanceMetres:
          type: integer
          nullable: true
          description: Null without `near`.
        usedAt:
          type: string
          format: date-time
          nullable: true
        description:
          type: string
          nullable: true
        code:
          type: string
          nullable: true
        url:
          type: string
          nullable: true
      required:
      - audience
      - category
      - city
      - code
      - description
      - discountPct
      - distanceMetres
      - expiresAt
      - id
      - imageUrl
      - isExclusive
      - isFlight
      - partner
      - title
      - url
      - usedAt
    OfferPage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Offer'
        nearRadiusMetres:
          type: integer
          readOnly: true
      required:
      - nearRadiusMetres
      - nextCursor
      - results
    OneTimeCode:
      type: object
      description: |-
        Identifies a code that was sent. It never contains the code.

        `isFallback` means that the limits of the account or the IP address are exhausted. A sign-in
        code was then sent only if the password was correct, and a reset code may be one that was
        mailed minutes ago. Such a code cannot be resent: repeat the request that returned it.
      properties:
        codeId:
          type: string
          format: uuid
        isSentToMobile:
          type: boolean
          readOnly: true
        isFallback:
          type: boolean
        lifetimeSeconds:
          type: integer
          readOnly: true
        resendDelaySeconds:
          type: integer
          readOnly: true
      required:
      - codeId
      - isFallback
      - isSentToMobile
      - lifetimeSeconds
      - resendDelaySeconds
    OpenProvisioningSessionRequest:
      type: object
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
    OrderOptions:
      type: object
      properties:
        domesticExpectedOn:
          type: string
          format: date
        overseasExpectedOn:
          type: string
          format: date
        nextOrderAt:
          type: string
          format: date-time
          nullable: true
          description: When the order cap ends. Null if it is not reached.
      required:
      - domesticExpectedOn
      - nextOrderAt
      - overseasExpectedOn
    OrderPhysicalCardRequest:
      type: object
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        address:
          $ref: '#/components/schemas/DeliveryAddressRequest'
      required:
      - address
    OutstandingTotal:
      type: object
      properties:
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        amount:
          type: string
          readOnly: true
      required:
      - amount
      - currency
    OwnAccount:
      type: object
      properties:
        payee:
          allOf:
          - $ref: '#/components/schemas/Payee'
          nullable: true
          description: Null until the user has set one.
      required:
      - payee
    PatchedUpdateCardControlsRequest:
      type: object
      description: An omitted control keeps its value. A null `dailyLimitAUD` removes
        the limit.
      properties:
        isOnlineEnabled:
          type: boolean
        isInStoreEnabled:
          type: boolean
        isAtmEnabled:
          type: boolean
        dailyLimitAUD:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
          nullable: true
        isDccBlocked:
          type: boolean
        usesOtherWallets:
          type: boolean
    PatchedUpdateExpenseAnnotationRequest:
      type: object
      description: An omitted field keeps its value.
      properties:
        note:
          type: string
          description: Stored as one line. An empty one removes the note.
          maxLength: 500
        isWork:
          type: boolean
    PatchedUpdateExpenseRequest:
      type: object
      description: '`version` is required. Any other field that is omitted keeps its
        value.'
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        amount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        currency:
          type: string
          minLength: 1
          description: AUD, or any currency of `listRates`.
        category:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          type: string
        date:
          type: string
          format: date
        paymentMethod:
          enum:
          - card
          - cash
          type: string
        unitsPerAUD:
          type: string
          pattern: ^[0-9]{1,8}(\.[0-9]{1,20})?$
          description: Overrides the rate of `date`.
        payerMemberId:
          type: string
          format: uuid
        mode:
          enum:
          - equal
          - weights
          - amounts
          type: string
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ShareInputRequest'
        version:
          type: integer
          description: That of the copy which the user edited.
    PatchedUpdateMemberRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        mobile:
          type: string
          nullable: true
          minLength: 1
          description: Null ends the invitation.
    PatchedUpdateTransactionAnnotationRequest:
      type: object
      description: An omitted field keeps its value.
      properties:
        note:
          type: string
          description: Stored as one line. An empty one removes the note.
          maxLength: 500
        isWork:
          type: boolean
        category:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          type: string
          description: It never changes cash back.
    PayShareRequest:
      type: object
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        quoteId:
          type: string
          format: uuid
          description: 'To pay from another wallet: a quote whose `buyAmount` is what
            the wallet in the payment''s currency lacks, or the whole payment.'
        expectedAmount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
          description: The amount that the user reviewed. If it has changed, nothing
            is paid.
    Payee:
      type: object
      description: '`isNew` is true until the first payment, which takes step-up proof.'
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - app_user
          - bank
          type: string
        name:
          type: string
        mobile:
          type: string
          nullable: true
          description: The number that the user found this account by, while the account
            still owns it.
          readOnly: true
        bsb:
          type: string
          nullable: true
        accountNumber:
          type: string
          nullable: true
        isSaved:
          type: boolean
        isOwnAccount:
          type: boolean
          description: Whether withdrawals go to it.
        isNew:
          type: boolean
        isClosed:
          type: boolean
          description: Whether their Curlew account has closed.
        lastPaidAt:
          type: string
          format: date-time
          nullable: true
      required:
      - accountNumber
      - bsb
      - id
      - isClosed
      - isNew
      - isOwnAccount
      - isSaved
      - kind
      - lastPaidAt
      - mobile
      - name
    Payment:
      type: object
      description: A receipt. `state` is `pending` for a bank payee, and `settled`
        otherwise.
      properties:
        transactionId:
          type: string
          format: uuid
        receiptNumber:
          type: string
        state:
          enum:
          - pending
          - settled
          type: string
        payee:
          $ref: '#/components/schemas/Payee'
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        amount:
          type: string
          readOnly: true
        fee:
          type: string
          readOnly: true
        newBalance:
          type: string
          readOnly: true
        swap:
          allOf:
          - $ref: '#/components/schemas/Swap'
          nullable: true
        reference:
          type: string
        reviewReason:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - amount
      - createdAt
      - currency
      - fee
      - newBalance
      - payee
      - receiptNumber
      - reference
      - reviewReason
      - state
      - swap
      - transactionId
    PaymentApproval:
      type: object
      description: |-
        `state` is the user's decision, and `deliveryState` says whether the issuer has it.

        `declineReason` names the card control that would decline a pending payment even if approved.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        state:
          enum:
          - pending
          - approved
          - rejected
          - expired
          type: string
          readOnly: true
        deliveryState:
          enum:
          - sending
          - delivered
          - failed
          - null
          type: string
          readOnly: true
          nullable: true
        declineReason:
          enum:
          - insufficient_funds
          - account_suspended
          - card_frozen
          - card_inactive
          - card_cancelled
          - token_inactive
          - online_disabled
          - in_store_disabled
          - atm_disabled
          - daily_limit_exceeded
          - recent_password_reset
          - dcc_blocked
          - incorrect_pin
          - pin_blocked
          - incorrect_cvv
          - incorrect_expiry
          - card_expired
          - suspected_fraud
          - timeout
          - other
          - null
          type: string
          nullable: true
          readOnly: true
        cardId:
          type: string
          format: uuid
          readOnly: true
        cardLast4:
          type: string
          readOnly: true
          nullable: true
        merchantName:
          type: string
          readOnly: true
          maxLength: 200
        merchantDisplayName:
          type: string
          readOnly: true
        localAmount:
          type: string
          readOnly: true
        localCurrency:
          type: string
          readOnly: true
          maxLength: 3
        billingAmountAUD:
          type: string
          readOnly: true
        secondsRemaining:
          type: integer
          description: 0 once the issuer has the decision, or the approval has expired.
          readOnly: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - billingAmountAUD
      - cardId
      - cardLast4
      - createdAt
      - declineReason
      - deliveryState
      - expiresAt
      - id
      - localAmount
      - localCurrency
      - merchantDisplayName
      - merchantName
      - secondsRemaining
      - state
    PhoneTimeZoneRequest:
      type: object
      properties:
        timeZone:
          type: string
          minLength: 1
          description: An IANA name. One outside the trip's countries has no effect.
          maxLength: 64
      required:
      - timeZone
    PhysicalCardCheck:
      type: object
      properties:
        readiness:
          enum:
          - not_ordered
          - order_abroad
          - too_late_to_order
          - on_time
          - late
          - overdue
          - delivered
          - frozen
          - active
          type: string
        cardId:
          type: string
          format: uuid
          nullable: true
        expectedOn:
          type: string
          format: date
          nullable: true
          description: With no card, that of an order to an Australian address today.
      required:
      - cardId
      - expectedOn
      - readiness
    PollToken:
      type: object
      properties:
        token:
          type: string
          description: Valid only for `pollNotifications`.
        cursor:
          type: string
          format: date-time
          description: For the first poll.
      required:
      - cursor
      - token
    Pricing:
      type: object
      properties:
        fees:
          $ref: '#/components/schemas/Fees'
        limits:
          $ref: '#/components/schemas/AccountLimits'
      required:
      - fees
      - limits
    ProvisioningSession:
      type: object
      description: The fields besides `id` fill in the wallet's sheet.
      properties:
        id:
          type: string
          format: uuid
        last4:
          type: string
        cardholderName:
          type: string
        billingAddress:
          $ref: '#/components/schemas/Address'
        mobile:
          type: string
      required:
      - billingAddress
      - cardholderName
      - id
      - last4
      - mobile
    Purchase:
      type: object
      properties:
        paymentChannel:
          enum:
          - in_store
          - online
          - atm
          type: string
        worthAUD:
          type: string
          readOnly: true
          description: Held plus captured; zero if declined or reversed.
        paidFrom:
          type: array
          items:
            $ref: '#/components/schemas/WalletPayment'
          readOnly: true
        heldAmount:
          type: string
          readOnly: true
        fallbackHeldAmountAUD:
          type: string
          readOnly: true
          description: Held in AUD beside a foreign `heldAmount`.
        holdReleaseAt:
          type: string
          format: date-time
          nullable: true
        capturedAmount:
          type: string
          readOnly: true
        operatorFee:
          type: string
          readOnly: true
          description: Included in the price.
        isPartiallyApproved:
          type: boolean
          description: Whether a request was approved for less than its amount.
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/TimelineStep'
          readOnly: true
        refundedAmount:
          type: string
          readOnly: true
          description: Refunds and dispute credits, in the local currency.
        declineShortfallAUD:
          type: string
          readOnly: true
          nullable: true
          description: What to load after a decline for insufficient funds.
        retry:
          allOf:
          - $ref: '#/components/schemas/RetryPrediction'
          nullable: true
          readOnly: true
        fundingSwaps:
          type: array
          items:
            $ref: '#/components/schemas/FundingSwap'
          readOnly: true
        dispute:
          allOf:
          - $ref: '#/components/schemas/Dispute'
          nullable: true
          readOnly: true
        disputeCreditAmount:
          type: string
          description: The part of `refundedAmount` that Curlew paid, not the merchant.
          readOnly: true
        canDispute:
          type: boolean
          readOnly: true
        reportableAmount:
          type: string
          description: The largest amount of a new dispute, in the local currency.
          readOnly: true
        noCashbackReason:
          enum:
          - declined
          - not_charged
          - cash_withdrawal
          - in_australia
          - unknown_country
          - category
          - too_small
          - refunded
          - pending
          - null
          type: string
          nullable: true
          readOnly: true
      required:
      - canDispute
      - capturedAmount
      - declineShortfallAUD
      - dispute
      - disputeCreditAmount
      - fallbackHeldAmountAUD
      - fundingSwaps
      - heldAmount
      - holdReleaseAt
      - isPartiallyApproved
      - noCashbackReason
      - operatorFee
      - paidFrom
      - paymentChannel
      - refundedAmount
      - reportableAmount
      - retry
      - timeline
      - worthAUD
    Quote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fromCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        toCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        rate:
          type: string
          readOnly: true
        sellAmount:
          type: string
          readOnly: true
        buyAmount:
          type: string
          readOnly: true
        expiresAt:
          type: string
          format: date-time
        lifetimeSeconds:
          type: integer
          description: Lets the app count down without trusting the phone's clock.
          readOnly: true
      required:
      - buyAmount
      - expiresAt
      - fromCurrency
      - id
      - lifetimeSeconds
      - rate
      - sellAmount
      - toCurrency
    RateFreshness:
      type: object
      description: The age of the rates behind a value. Durations start at the response,
        on any clock.
      properties:
        ageSeconds:
          type: integer
        secondsUntilStale:
          type: integer
          description: 0 if the rates cannot be traded.
        isMarketClosed:
          type: boolean
          description: Whether they are closing rates.
      required:
      - ageSeconds
      - isMarketClosed
      - secondsUntilStale
    RateHistory:
      type: object
      description: Rates are the units of `toCurrency` that one unit of `fromCurrency`
        buys.
      properties:
        fromCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        toCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        currentRate:
          type: string
          readOnly: true
        publishedAt:
          type: string
          format: date-time
        rateFreshness:
          $ref: '#/components/schemas/RateFreshness'
        points:
          type: array
          items:
            $ref: '#/components/schemas/RatePoint'
        averageRate:
          type: string
          readOnly: true
          nullable: true
        percentAboveAverage:
          type: string
          nullable: true
          description: Signed, such as "-1.2". Null while the pair has too little
            history.
          readOnly: true
      required:
      - averageRate
      - currentRate
      - fromCurrency
      - percentAboveAverage
      - points
      - publishedAt
      - rateFreshness
      - toCurrency
    RatePoint:
      type: object
      properties:
        date:
          type: string
          format: date
        rate:
          type: string
          readOnly: true
      required:
      - date
      - rate
    RateTarget:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fromCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        toCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        targetRate:
          type: string
          readOnly: true
        sellAmount:
          type: string
          readOnly: true
          nullable: true
        state:
          enum:
          - active
          - notified
          - swapped
          - insufficient_funds
          - account_unavailable
          - cancelled
          type: string
        isCapExceeded:
          type: boolean
          description: Whether it is `notified` because its swap was above the daily
            swap cap.
        reachedRate:
          type: string
          readOnly: true
          nullable: true
        transactionId:
          type: string
          format: uuid
          nullable: true
          description: The swap, once it is made.
        createdAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - endedAt
      - fromCurrency
      - id
      - isCapExceeded
      - reachedRate
      - sellAmount
      - state
      - targetRate
      - toCurrency
      - transactionId
    RateTargetList:
      type: object
      properties:
        active:
          type: array
          items:
            $ref: '#/components/schemas/RateTarget'
        recentlyEnded:
          type: array
          items:
            $ref: '#/components/schemas/RateTarget'
        maxActiveCount:
          type: integer
        maxPercentAboveRate:
          type: integer
      required:
      - active
      - maxActiveCount
      - maxPercentAboveRate
      - recentlyEnded
    ReceiptFile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        contentType:
          type: string
        byteCount:
          type: integer
        thumbnailDataUri:
          type: string
          nullable: true
          description: Null for a PDF.
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - byteCount
      - contentType
      - createdAt
      - fileName
      - id
      - thumbnailDataUri
    RecentParticipant:
      type: object
      properties:
        mobile:
          type: string
        name:
          type: string
          nullable: true
      required:
      - mobile
      - name
    RecentTransactions:
      type: object
      description: The newest rows of all wallets, including those that have a `parentId`.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
        hasOlderRows:
          type: boolean
      required:
      - hasOlderRows
      - results
    RecordGroupPaymentRequest:
      type: object
      description: '`amountAUD` is at most what the sender owes, and at most what
        the recipient is owed.'
      properties:
        toMemberId:
          type: string
          format: uuid
        amountAUD:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        fromMemberId:
          type: string
          format: uuid
      required:
      - amountAUD
      - fromMemberId
      - toMemberId
    RefreshTokensRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refreshToken
    RegisterPushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          description: The APNs device token, in hexadecimal.
          pattern: ^[0-9a-fA-F]{32,200}$
      required:
      - token
    RemindParticipantsRequest:
      type: object
      description: Without `shareId`, reminds everyone whose share has `canRemind`.
      properties:
        shareId:
          type: string
          format: uuid
    ReminderResult:
      type: object
      properties:
        remindedShareIds:
          type: array
          items:
            type: string
            format: uuid
        split:
          $ref: '#/components/schemas/Split'
      required:
      - remindedShareIds
      - split
    RenameGroupRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - name
    ReportCardRequest:
      type: object
      properties:
        reason:
          enum:
          - lost
          - stolen
          - fraud
          - skimmed
          - kept_by_atm
          - damaged
          - not_received
          type: string
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        transactionIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        address:
          allOf:
          - $ref: '#/components/schemas/DeliveryAddressRequest'
          nullable: true
          description: Required for a physical card only. Null declines a replacement.
      required:
      - reason
    RequestEmailChangeRequest:
      type: object
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    RequestMobileChangeRequest:
      type: object
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        mobile:
          type: string
          minLength: 1
      required:
      - mobile
    RequestPasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    ResendCodeRequest:
      type: object
      properties:
        codeId:
          type: string
          format: uuid
      required:
      - codeId
    ResetPasswordRequest:
      type: object
      description: '`documentNumber` is needed once an ID is on file, unless an operator
        has waived it.'
      properties:
        codeId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
        documentNumber:
          type: string
      required:
      - code
      - codeId
      - newPassword
    ResumeCardTokenRequest:
      type: object
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
    RetryPrediction:
      type: object
      properties:
        blocker:
          enum:
          - insufficient_funds
          - account_suspended
          - card_frozen
          - card_inactive
          - card_cancelled
          - token_inactive
          - online_disabled
          - in_store_disabled
          - atm_disabled
          - daily_limit_exceeded
          - recent_password_reset
          - dcc_blocked
          - incorrect_pin
          - pin_blocked
          - incorrect_cvv
          - incorrect_expiry
          - card_expired
          - suspected_fraud
          - timeout
          - other
          - null
          type: string
          nullable: true
          description: Null if the payment would be approved now. The issuer's own
            reasons remain.
        shortfallAUD:
          type: string
          readOnly: true
          nullable: true
          description: What to load, if funds block it.
        debtAUD:
          type: string
          readOnly: true
          nullable: true
          description: The AUD overdraft, if funds block it.
        canUseOtherWallets:
          type: boolean
          description: Whether turning on `usesOtherWallets` would get it approved.
      required:
      - blocker
      - canUseOtherWallets
      - debtAUD
      - shortfallAUD
    RevealCardRequest:
      type: object
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
    RevealedCard:
      type: object
      properties:
        number:
          type: string
        cvv:
          type: string
        expiry:
          type: string
          description: MM/YY
        cardholderName:
          type: string
        displaySeconds:
          type: integer
      required:
      - cardholderName
      - cvv
      - displaySeconds
      - expiry
      - number
    SavePersonalDetailsRequest:
      type: object
      properties:
        legalName:
          type: string
          minLength: 1
          maxLength: 120
        dob:
          type: string
          format: date
        address:
          $ref: '#/components/schemas/AddressRequest'
      required:
      - address
      - dob
      - legalName
    SaveTripRequest:
      type: object
      description: The whole trip. An update resets each optional field that it omits.
      properties:
        countries:
          type: array
          items:
            type: string
            minLength: 1
          description: ISO 3166 codes, in the order of travel.
          maxItems: 30
          minItems: 1
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        customName:
          type: string
          maxLength: 60
        budgetAUD:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
          nullable: true
        timeZone:
          type: string
          minLength: 1
          description: An IANA name. Defaults to that of the first country.
      required:
      - countries
      - endDate
      - startDate
    SendGroupPaymentRequest:
      type: object
      description: '`amountAUD` is at most that of the suggested payment from the
        caller to `toMemberId`.'
      properties:
        toMemberId:
          type: string
          format: uuid
        amountAUD:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        quoteId:
          type: string
          format: uuid
          description: 'To pay from another wallet: a quote whose `buyAmount` is what
            the wallet in the payment''s currency lacks, or the whole payment.'
      required:
      - amountAUD
      - toMemberId
    SendLimits:
      type: object
      properties:
        dailyCapAUD:
          type: string
          readOnly: true
        remainingTodayAUD:
          type: string
          readOnly: true
        resetsAt:
          type: string
          format: date-time
        isAUDNegative:
          type: boolean
        shortfallAUD:
          type: string
          readOnly: true
        reviewThresholdAUD:
          type: string
          readOnly: true
          nullable: true
          description: A larger bank payout waits for an operator. Null if none does.
        reviewReason:
          type: string
        maxReferenceLength:
          type: integer
        maxBankReferenceLength:
          type: integer
        bankReferenceCharacters:
          type: string
      required:
      - bankReferenceCharacters
      - dailyCapAUD
      - isAUDNegative
      - maxBankReferenceLength
      - maxReferenceLength
      - remainingTodayAUD
      - resetsAt
      - reviewReason
      - reviewThresholdAUD
      - shortfallAUD
    SetAutoTopUpRequest:
      type: object
      description: Amounts are in AUD, and `threshold` <= `amount` <= `dailyMax`.
      properties:
        stepUpProof:
          $ref: '#/components/schemas/StepUpProofRequest'
        threshold:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        amount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        dailyMax:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        fundingCardId:
          type: string
          format: uuid
      required:
      - amount
      - dailyMax
      - fundingCardId
      - threshold
    SetLowBalanceAlertRequest:
      type: object
      properties:
        threshold:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
      required:
      - threshold
    SetOwnAccountRequest:
      type: object
      description: An Australian bank account, which is paid in the user's legal name.
      properties:
        bsb:
          type: string
          minLength: 1
        accountNumber:
          type: string
          minLength: 1
      required:
      - accountNumber
      - bsb
    ShareInputRequest:
      type: object
      description: A member whose `weight` or `amount` is zero has no share.
      properties:
        memberId:
          type: string
          format: uuid
        weight:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,2})?$
          description: Defaults to 1. A JSON number is accepted too.
        amount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
      required:
      - memberId
    SharePayment:
      type: object
      properties:
        share:
          $ref: '#/components/schemas/ShareRequest'
        payment:
          $ref: '#/components/schemas/Payment'
        swap:
          allOf:
          - $ref: '#/components/schemas/Swap'
          nullable: true
      required:
      - payment
      - share
      - swap
    ShareRequest:
      type: object
      description: The reader's share in another user's split.
      properties:
        id:
          type: string
          format: uuid
        splitId:
          type: string
          format: uuid
        title:
          type: string
        ownerName:
          type: string
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        amount:
          type: string
          readOnly: true
        state:
          enum:
          - requested
          - paid
          - declined
          - cancelled
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - amount
      - createdAt
      - currency
      - id
      - ownerName
      - splitId
      - state
      - title
    ShareRequestPage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ShareRequest'
      required:
      - nextCursor
      - results
    ShareablePurchase:
      type: object
      properties:
        transactionId:
          type: string
          format: uuid
        title:
          type: string
        category:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          type: string
        amount:
          type: string
          readOnly: true
        currency:
          type: string
        amountAUD:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - amount
      - amountAUD
      - category
      - createdAt
      - currency
      - title
      - transactionId
    SignInRequest:
      type: object
      description: '`deviceSecret` is the one that this account''s last code on this
        device returned.'
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        hardwareId:
          type: string
          minLength: 1
          maxLength: 100
        deviceSecret:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - email
      - hardwareId
      - password
    SignInWithBiometricsRequest:
      type: object
      description: '`signature` is base64 RSASSA-PKCS1-v1_5 with SHA-256 over the
        challenge''s `payload`.'
      properties:
        hardwareId:
          type: string
          minLength: 1
          maxLength: 100
        deviceSecret:
          type: string
          minLength: 1
          maxLength: 100
        challengeId:
          type: string
          format: uuid
        signature:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - challengeId
      - deviceSecret
      - hardwareId
      - signature
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        mobile:
          type: string
          minLength: 1
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - mobile
      - password
    Split:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        ownerName:
          type: string
        isMine:
          type: boolean
          readOnly: true
        hasPaidOwner:
          type: boolean
          description: Whether the reader has paid the owner before. If not, paying
            takes step-up.
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        total:
          type: string
          readOnly: true
        refundedAmount:
          type: string
          readOnly: true
          description: How far `total` fell with its purchase.
        paidAmount:
          type: string
          readOnly: true
        outstandingAmount:
          type: string
          readOnly: true
        unassignedAmount:
          type: string
          readOnly: true
          description: Left by declined and cancelled shares.
        repaymentDue:
          type: string
          readOnly: true
        mode:
          enum:
          - equal
          - custom
          type: string
        state:
          enum:
          - open
          - completed
          - cancelled
          type: string
        sourceTransactionId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        shares:
          type: array
          items:
            $ref: '#/components/schemas/SplitShare'
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - currency
      - hasPaidOwner
      - id
      - isMine
      - mode
      - outstandingAmount
      - ownerName
      - paidAmount
      - refundedAmount
      - repaymentDue
      - shares
      - sourceTransactionId
      - state
      - title
      - total
      - unassignedAmount
    SplitLimits:
      type: object
      properties:
        minParticipantCount:
          type: integer
        maxParticipantCount:
          type: integer
        maxTitleLength:
          type: integer
        maxNameLength:
          type: integer
      required:
      - maxNameLength
      - maxParticipantCount
      - maxTitleLength
      - minParticipantCount
    SplitPage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Split'
      required:
      - nextCursor
      - results
    SplitParticipantRequest:
      type: object
      properties:
        mobile:
          type: string
          minLength: 1
        name:
          type: string
          description: Shown in the split until the number has an account.
          maxLength: 60
        amount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
      required:
      - mobile
    SplitPersonRequest:
      type: object
      properties:
        mobile:
          type: string
          minLength: 1
        name:
          type: string
          description: Shown in the split until the number has an account.
          maxLength: 60
      required:
      - mobile
    SplitShare:
      type: object
      properties:
        id:
          type: string
          format: uuid
        splitId:
          type: string
          format: uuid
        name:
          type: string
          nullable: true
          description: Null for an invitee who was not named.
        hasAccount:
          type: boolean
        participantMobile:
          type: string
          nullable: true
          description: Null unless the reader owns the split.
          readOnly: true
        mobileLastDigits:
          type: string
          readOnly: true
        isMine:
          type: boolean
          readOnly: true
        isOwner:
          type: boolean
        amount:
          type: string
          readOnly: true
        state:
          enum:
          - requested
          - paid
          - declined
          - cancelled
          type: string
        isPaidInCash:
          type: boolean
        repaymentDue:
          type: string
          readOnly: true
          description: What the owner owes back, since the share fell after payment.
        repaidAmount:
          type: string
          readOnly: true
        paidTxnId:
          type: string
          format: uuid
          nullable: true
          description: The reader's own transaction for this share's payment.
          readOnly: true
        invitedAt:
          type: string
          format: date-time
          nullable: true
        canRemind:
          type: boolean
          readOnly: true
        nextReminderAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
      required:
      - amount
      - canRemind
      - hasAccount
      - id
      - invitedAt
      - isMine
      - isOwner
      - isPaidInCash
      - mobileLastDigits
      - name
      - nextReminderAt
      - paidTxnId
      - participantMobile
      - repaidAmount
      - repaymentDue
      - splitId
      - state
    SplitSummary:
      type: object
      properties:
        openRequestCount:
          type: integer
        openRequests:
          type: array
          items:
            $ref: '#/components/schemas/ShareRequest'
        owedByMe:
          type: array
          items:
            $ref: '#/components/schemas/OutstandingTotal'
        owedToMe:
          type: array
          items:
            $ref: '#/components/schemas/OutstandingTotal'
      required:
      - openRequestCount
      - openRequests
      - owedByMe
      - owedToMe
    StatementFile:
      type: object
      properties:
        downloadPath:
          type: string
          description: Relative to the API's base URL. It takes the usual Authorization
            header.
          readOnly: true
        fileName:
          type: string
        mediaType:
          type: string
        lineCount:
          type: integer
      required:
      - downloadPath
      - fileName
      - lineCount
      - mediaType
    StatementMonths:
      type: object
      properties:
        months:
          type: array
          items:
            type: string
            pattern: ^2[0-9]{3}-(0[1-9]|1[0-2])$
          description: Newest first.
      required:
      - months
    StepUpChallenge:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        payload:
          type: string
          readOnly: true
          maxLength: 64
      required:
      - id
      - payload
    StepUpProofRequest:
      type: object
      description: Either `password`, or `challengeId` with `signature`.
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
        challengeId:
          type: string
          format: uuid
        signature:
          type: string
          minLength: 1
          maxLength: 1000
    StudentId:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          enum:
          - pending
          - approved
          - rejected
          - expired
          - revoked
          type: string
        legalName:
          type: string
        institution:
          type: string
        idNumber:
          type: string
        validUntil:
          type: string
          format: date
        expiresAt:
          type: string
          format: date-time
          description: The end of `validUntil` in the zone of `setStudentTimeZone`,
            else in Sydney.
        qrCodeValue:
          type: string
          nullable: true
          description: Null unless the ID is approved.
          readOnly: true
        rejectionReason:
          type: string
          nullable: true
        portraitDataUri:
          type: string
          readOnly: true
        photoUrl:
          type: string
          description: Takes the bearer token.
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - expiresAt
      - id
      - idNumber
      - institution
      - legalName
      - photoUrl
      - portraitDataUri
      - qrCodeValue
      - rejectionReason
      - state
      - validUntil
    StudentIdStatus:
      type: object
      properties:
        current:
          allOf:
          - $ref: '#/components/schemas/StudentId'
          nullable: true
          description: The valid ID if there is one, else the latest application.
        renewal:
          allOf:
          - $ref: '#/components/schemas/StudentId'
          nullable: true
          description: An unapproved application that is newer than the valid ID.
        maxValidUntil:
          type: string
          format: date
        maxFileBytes:
          type: integer
      required:
      - current
      - maxFileBytes
      - maxValidUntil
      - renewal
    StudentTimeZoneRequest:
      type: object
      properties:
        timeZone:
          type: string
          minLength: 1
          description: An IANA name.
          maxLength: 64
      required:
      - timeZone
    SubmitCodeRequest:
      type: object
      properties:
        codeId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - codeId
    SubmitIdentityDocumentRequest:
      type: object
      description: A driver licence also takes `licenceState` and `licenceCardNumber`.
      properties:
        documentType:
          enum:
          - passport
          - driver_licence
          type: string
        documentNumber:
          type: string
          minLength: 1
        licenceState:
          enum:
          - ACT
          - NSW
          - NT
          - QLD
          - SA
          - TAS
          - VIC
          - WA
          type: string
        licenceCardNumber:
          type: string
          minLength: 1
      required:
      - documentNumber
      - documentType
    SubmitStudentIdRequest:
      type: object
      properties:
        institution:
          type: string
          minLength: 1
          maxLength: 120
        idNumber:
          type: string
          minLength: 1
          maxLength: 40
        validUntil:
          type: string
          format: date
        photo:
          type: string
          format: binary
          description: JPEG, PNG or HEIC.
        document:
          type: string
          format: binary
          description: PDF, JPEG, PNG or HEIC.
      required:
      - document
      - idNumber
      - institution
      - photo
      - validUntil
    SuggestedPayment:
      type: object
      properties:
        fromMemberId:
          type: string
          format: uuid
        toMemberId:
          type: string
          format: uuid
        amountAUD:
          type: string
          readOnly: true
      required:
      - amountAUD
      - fromMemberId
      - toMemberId
    SupportCase:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        topic:
          enum:
          - card
          - payment
          - transfer
          - identity
          - account
          - other
          - dispute
          - fraud
          type: string
        subject:
          type: string
        state:
          enum:
          - open
          - awaiting_response
          - closed
          type: string
        nextUpdateOn:
          type: string
          format: date
          nullable: true
        unreadCount:
          type: integer
        preview:
          type: string
          description: The start of the latest message's text, which can be empty.
          readOnly: true
        lastMessageAt:
          type: string
          format: date-time
      required:
      - id
      - lastMessageAt
      - nextUpdateOn
      - number
      - preview
      - state
      - subject
      - topic
      - unreadCount
    SupportCasePage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/SupportCase'
      required:
      - nextCursor
      - results
    SupportContact:
      type: object
      properties:
        email:
          type: string
          format: email
        phone:
          type: string
        messageLimits:
          $ref: '#/components/schemas/MessageLimits'
      required:
      - email
      - messageLimits
      - phone
    SupportMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author:
          enum:
          - user
          - operator
          - system
          type: string
        text:
          type: string
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        createdAt:
          type: string
          format: date-time
      required:
      - attachments
      - author
      - createdAt
      - id
      - text
    SupportMessagePage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        supportCase:
          $ref: '#/components/schemas/SupportCase'
        results:
          type: array
          items:
            $ref: '#/components/schemas/SupportMessage'
      required:
      - nextCursor
      - results
      - supportCase
    Swap:
      type: object
      properties:
        transactionId:
          type: string
          format: uuid
        receiptNumber:
          type: string
        fromCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        toCurrency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        rate:
          type: string
          readOnly: true
        sellAmount:
          type: string
          readOnly: true
        buyAmount:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - buyAmount
      - createdAt
      - fromCurrency
      - rate
      - receiptNumber
      - sellAmount
      - toCurrency
      - transactionId
    TimelineStep:
      type: object
      properties:
        type:
          enum:
          - held
          - raised
          - charged
          - released
          - charge_reversed
          - refund_announced
          - refund_cancelled
          - refunded
          - refund_reversed
          type: string
        occurredAt:
          type: string
          format: date-time
        amount:
          type: string
          readOnly: true
          description: The size of the change, in the local currency.
      required:
      - amount
      - occurredAt
      - type
    TodayBudget:
      type: object
      properties:
        allowanceAUD:
          type: string
          readOnly: true
          description: Today's part of the budget.
        usedAUD:
          type: string
          readOnly: true
          description: Today's spending, less stays and withdrawals.
        remaining:
          allOf:
          - $ref: '#/components/schemas/ConvertedAmount'
          description: Negative if overspent, and never above `availableAUD` and a
            day's top-ups.
        laterAllowanceAUD:
          type: string
          readOnly: true
          nullable: true
          description: For each later day, if nothing more is spent today.
        isAffordable:
          type: boolean
          description: Whether `availableAUD` and auto top-up cover the rest of the
            budget.
      required:
      - allowanceAUD
      - isAffordable
      - laterAllowanceAUD
      - remaining
      - usedAUD
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    TotalBalance:
      type: object
      description: The indicative value of all wallets at the reference rates.
      properties:
        totalAUD:
          type: string
          readOnly: true
        rateFreshness:
          allOf:
          - $ref: '#/components/schemas/RateFreshness'
          nullable: true
      required:
      - rateFreshness
      - totalAUD
    Transaction:
      type: object
      description: A row of the history. A field that does not apply to it is null.
      properties:
        id:
          type: string
          format: uuid
        parentId:
          type: string
          format: uuid
          nullable: true
          description: Set on the second row of an action that used two wallets.
        walletId:
          type: string
          format: uuid
        cardId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - load
          - swap
          - send
          - receive
          - card_purchase
          - refund
          - cashback
          - split_payment
          type: string
          readOnly: true
        state:
          enum:
          - pending
          - settled
          - declined
          - reversed
          type: string
        amount:
          type: string
          readOnly: true
          description: Negative when money leaves the wallet.
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        localAmount:
          type: string
          readOnly: true
          nullable: true
          description: The price, or the other side of a swap.
        localCurrency:
          type: string
          nullable: true
        rate:
          type: string
          readOnly: true
          nullable: true
          description: For a purchase, AUD per local unit. For a swap, units bought
            per unit sold.
        valueAUD:
          type: string
          readOnly: true
          nullable: true
          description: What `amount`, or a purchase's whole price, was worth then.
            Never negative.
        merchantName:
          type: string
          nullable: true
          description: As the network sent it.
        merchantDisplayName:
          type: string
          nullable: true
        merchantCategory:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          - null
          type: string
          nullable: true
        category:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          - null
          type: string
          nullable: true
          description: The user's own category, or else `merchantCategory`.
        merchantCity:
          type: string
          nullable: true
          readOnly: true
        merchantCountry:
          type: string
          nullable: true
        counterpartyName:
          type: string
          nullable: true
        reference:
          type: string
          nullable: true
        note:
          type: string
          nullable: true
        isWork:
          type: boolean
        receiptCount:
          type: integer
        declineReason:
          enum:
          - insufficient_funds
          - account_suspended
          - card_frozen
          - card_inactive
          - card_cancelled
          - token_inactive
          - online_disabled
          - in_store_disabled
          - atm_disabled
          - daily_limit_exceeded
          - recent_password_reset
          - dcc_blocked
          - incorrect_pin
          - pin_blocked
          - incorrect_cvv
          - incorrect_expiry
          - card_expired
          - suspected_fraud
          - timeout
          - other
          - null
          type: string
          nullable: true
        isCash:
          type: boolean
        isDcc:
          type: boolean
          description: Whether a terminal or ATM abroad charged in AUD, at its own
            rate.
          readOnly: true
        isDeposit:
          type: boolean
          description: Whether this is an open hold for a stay or a vehicle.
          readOnly: true
        isChargeReversed:
          type: boolean
          description: Whether the merchant has reversed some or all of a captured
            amount.
          readOnly: true
        isDisputeCredit:
          type: boolean
          description: Whether this `refund` row is Curlew's credit for a dispute,
            or its reversal.
          readOnly: true
        cashback:
          allOf:
          - $ref: '#/components/schemas/TransactionCashback'
          nullable: true
        disputeState:
          enum:
          - open
          - upheld
          - rejected
          - null
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - amount
      - cardId
      - cashback
      - category
      - counterpartyName
      - createdAt
      - currency
      - declineReason
      - disputeState
      - id
      - isCash
      - isChargeReversed
      - isDcc
      - isDeposit
      - isDisputeCredit
      - isWork
      - kind
      - localAmount
      - localCurrency
      - merchantCategory
      - merchantCity
      - merchantCountry
      - merchantDisplayName
      - merchantName
      - note
      - parentId
      - rate
      - receiptCount
      - reference
      - state
      - valueAUD
      - walletId
    TransactionCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - virtual
          - physical
          type: string
        last4:
          type: string
          nullable: true
      required:
      - id
      - last4
      - type
    TransactionCashback:
      type: object
      properties:
        amountAUD:
          type: string
          readOnly: true
        state:
          enum:
          - pending
          - paid
          - reversed
          type: string
        payableOn:
          type: string
          format: date
      required:
      - amountAUD
      - payableOn
      - state
    TransactionDetail:
      type: object
      description: A row of the history. A field that does not apply to it is null.
      properties:
        id:
          type: string
          format: uuid
        parentId:
          type: string
          format: uuid
          nullable: true
          description: Set on the second row of an action that used two wallets.
        walletId:
          type: string
          format: uuid
        cardId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - load
          - swap
          - send
          - receive
          - card_purchase
          - refund
          - cashback
          - split_payment
          type: string
          readOnly: true
        state:
          enum:
          - pending
          - settled
          - declined
          - reversed
          type: string
        amount:
          type: string
          readOnly: true
          description: Negative when money leaves the wallet.
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        localAmount:
          type: string
          readOnly: true
          nullable: true
          description: The price, or the other side of a swap.
        localCurrency:
          type: string
          nullable: true
        rate:
          type: string
          readOnly: true
          nullable: true
          description: For a purchase, AUD per local unit. For a swap, units bought
            per unit sold.
        valueAUD:
          type: string
          readOnly: true
          nullable: true
          description: What `amount`, or a purchase's whole price, was worth then.
            Never negative.
        merchantName:
          type: string
          nullable: true
          description: As the network sent it.
        merchantDisplayName:
          type: string
          nullable: true
        merchantCategory:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          - null
          type: string
          nullable: true
        category:
          enum:
          - food
          - drinks
          - transport
          - accommodation
          - other
          - null
          type: string
          nullable: true
          description: The user's own category, or else `merchantCategory`.
        merchantCity:
          type: string
          nullable: true
          readOnly: true
        merchantCountry:
          type: string
          nullable: true
        counterpartyName:
          type: string
          nullable: true
        reference:
          type: string
          nullable: true
        note:
          type: string
          nullable: true
        isWork:
          type: boolean
        receiptCount:
          type: integer
        declineReason:
          enum:
          - insufficient_funds
          - account_suspended
          - card_frozen
          - card_inactive
          - card_cancelled
          - token_inactive
          - online_disabled
          - in_store_disabled
          - atm_disabled
          - daily_limit_exceeded
          - recent_password_reset
          - dcc_blocked
          - incorrect_pin
          - pin_blocked
          - incorrect_cvv
          - incorrect_expiry
          - card_expired
          - suspected_fraud
          - timeout
          - other
          - null
          type: string
          nullable: true
        isCash:
          type: boolean
        isDcc:
          type: boolean
          description: Whether a terminal or ATM abroad charged in AUD, at its own
            rate.
          readOnly: true
        isDeposit:
          type: boolean
          description: Whether this is an open hold for a stay or a vehicle.
          readOnly: true
        isChargeReversed:
          type: boolean
          description: Whether the merchant has reversed some or all of a captured
            amount.
          readOnly: true
        isDisputeCredit:
          type: boolean
          description: Whether this `refund` row is Curlew's credit for a dispute,
            or its reversal.
          readOnly: true
        cashback:
          allOf:
          - $ref: '#/components/schemas/TransactionCashback'
          nullable: true
        disputeState:
          enum:
          - open
          - upheld
          - rejected
          - null
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
        receiptNumber:
          type: string
        card:
          allOf:
          - $ref: '#/components/schemas/TransactionCard'
          nullable: true
          readOnly: true
        annotation:
          allOf:
          - $ref: '#/components/schemas/Annotation'
          readOnly: true
        isCategoryEditable:
          type: boolean
          readOnly: true
        purchase:
          allOf:
          - $ref: '#/components/schemas/Purchase'
          nullable: true
        purchaseTransactionId:
          type: string
          format: uuid
          nullable: true
          description: The purchase that this refund, funding swap or AUD fallback
            belongs to.
          readOnly: true
        creditKind:
          enum:
          - refund
          - dispute
          - recovery
          - announced
          - in_review
          - null
          type: string
          nullable: true
          description: 'On a refund row: its source or, if it is not settled, what
            it waits for.'
        splitId:
          type: string
          format: uuid
          nullable: true
          description: The split of this share payment, or the one that was created
            from this purchase.
          readOnly: true
        expenseId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
          description: The group expense that shares this purchase.
        bankDetails:
          allOf:
          - $ref: '#/components/schemas/BankDetails'
          nullable: true
        payoutReturnReason:
          type: string
          nullable: true
          description: Why the payee's bank returned this send.
        payoutReviewReason:
          type: string
          nullable: true
          description: Set if this send waits for an operator, or an operator has
            returned it.
        payoutArrivesOn:
          type: string
          format: date
          nullable: true
          description: Set while the bank has it.
        isWithdrawal:
          type: boolean
          nullable: true
          description: Whether this bank payout is to the user's own account.
      required:
      - amount
      - annotation
      - bankDetails
      - card
      - cardId
      - cashback
      - category
      - counterpartyName
      - createdAt
      - creditKind
      - currency
      - declineReason
      - disputeState
      - expenseId
      - id
      - isCash
      - isCategoryEditable
      - isChargeReversed
      - isDcc
      - isDeposit
      - isDisputeCredit
      - isWithdrawal
      - isWork
      - kind
      - localAmount
      - localCurrency
      - merchantCategory
      - merchantCity
      - merchantCountry
      - merchantDisplayName
      - merchantName
      - note
      - parentId
      - payoutArrivesOn
      - payoutReturnReason
      - payoutReviewReason
      - purchase
      - purchaseTransactionId
      - rate
      - receiptCount
      - receiptNumber
      - reference
      - splitId
      - state
      - valueAUD
      - walletId
    TransactionPage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
      required:
      - nextCursor
      - results
    TransactionTrip:
      type: object
      properties:
        trip:
          allOf:
          - $ref: '#/components/schemas/TripReference'
          nullable: true
        isAssignable:
          type: boolean
          description: True if it is a cost of the user's. A refund moves with its
            purchase.
      required:
      - isAssignable
      - trip
    Trip:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          description: '`customName`, or the countries.'
        customName:
          type: string
        destinations:
          type: array
          items:
            $ref: '#/components/schemas/Destination'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        timeZone:
          type: string
        phoneTimeZone:
          type: string
          nullable: true
          description: The last zone of `setPhoneTimeZone`. It takes the place of
            `timeZone`.
        state:
          enum:
          - upcoming
          - active
          - ended
          type: string
        dayNumber:
          type: integer
          nullable: true
        dayCount:
          type: integer
        budgetAUD:
          type: string
          readOnly: true
          nullable: true
        spentAUD:
          type: string
          readOnly: true
          description: The sum of `costAUD` in `listTripCosts`.
        remainingAUD:
          type: string
          readOnly: true
          nullable: true
          description: Negative when over budget.
      required:
      - budgetAUD
      - customName
      - dayCount
      - dayNumber
      - destinations
      - endDate
      - id
      - name
      - phoneTimeZone
      - remainingAUD
      - spentAUD
      - startDate
      - state
      - timeZone
    TripChecklist:
      type: object
      properties:
        hasEmergencyCode:
          type: boolean
          description: False once the code is used.
        physicalCard:
          $ref: '#/components/schemas/PhysicalCardCheck'
        hasPhoneWallet:
          type: boolean
        wallets:
          type: array
          items:
            $ref: '#/components/schemas/WalletCheck'
          description: The wallets that pay at the destinations, in the order of travel.
        currenciesWithoutWallet:
          type: array
          items:
            type: string
          description: The AUD wallet pays in these.
        autoTopUp:
          allOf:
          - $ref: '#/components/schemas/AutoTopUpCheck'
          nullable: true
      required:
      - autoTopUp
      - currenciesWithoutWallet
      - hasEmergencyCode
      - hasPhoneWallet
      - physicalCard
      - wallets
    TripDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          description: '`customName`, or the countries.'
        customName:
          type: string
        destinations:
          type: array
          items:
            $ref: '#/components/schemas/Destination'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        timeZone:
          type: string
        phoneTimeZone:
          type: string
          nullable: true
          description: The last zone of `setPhoneTimeZone`. It takes the place of
            `timeZone`.
        state:
          enum:
          - upcoming
          - active
          - ended
          type: string
        dayNumber:
          type: integer
          nullable: true
        dayCount:
          type: integer
        budgetAUD:
          type: string
          readOnly: true
          nullable: true
        spentAUD:
          type: string
          readOnly: true
          description: The sum of `costAUD` in `listTripCosts`.
        remainingAUD:
          type: string
          readOnly: true
          nullable: true
          description: Negative when over budget.
        depositAUD:
          type: string
          readOnly: true
          description: On hold for stays and vehicles. `spentAUD` omits it.
        cashBalances:
          type: array
          items:
            $ref: '#/components/schemas/CashBalance'
          description: One for each currency that was withdrawn or counted, and for
            the local one during the trip.
        dailyAllowance:
          allOf:
          - $ref: '#/components/schemas/ConvertedAmount'
          nullable: true
          description: For each remaining day, today included, and at most `affordableDailyAUD`.
            Null with no budget, and after the trip.
        pace:
          allOf:
          - $ref: '#/components/schemas/TripPace'
          nullable: true
          description: Null unless the trip is active.
        dailyBudgetAUD:
          type: string
          readOnly: true
          nullable: true
          description: The budget less `spentOutsideDatesAUD`, for each of `days`.
        costPerDayAUD:
          type: string
          readOnly: true
          nullable: true
          description: Null until the trip has ended.
        cashbackAUD:
          type: string
          readOnly: true
        days:
          type: array
          items:
            $ref: '#/components/schemas/DaySpending'
        spentOutsideDatesAUD:
          type: string
          readOnly: true
          description: Costs of other dates, such as bookings. `days` omits them.
        categories:
          type: array
          items:
            $ref: '#/components/schemas/CategorySpending'
      required:
      - budgetAUD
      - cashBalances
      - cashbackAUD
      - categories
      - costPerDayAUD
      - customName
      - dailyAllowance
      - dailyBudgetAUD
      - dayCount
      - dayNumber
      - days
      - depositAUD
      - destinations
      - endDate
      - id
      - name
      - pace
      - phoneTimeZone
      - remainingAUD
      - spentAUD
      - spentOutsideDatesAUD
      - startDate
      - state
      - timeZone
    TripOptions:
      type: object
      description: The choices and limits of the trip form.
      properties:
        destinations:
          type: array
          items:
            $ref: '#/components/schemas/Destination'
        maxCountryCount:
          type: integer
        maxDayCount:
          type: integer
        maxNameLength:
          type: integer
      required:
      - destinations
      - maxCountryCount
      - maxDayCount
      - maxNameLength
    TripPace:
      type: object
      properties:
        secondsUntilDayEnds:
          type: integer
          description: After this time, these figures and the trip's `dayNumber` are
            outdated.
        spentToday:
          $ref: '#/components/schemas/ConvertedAmount'
        todayBudget:
          allOf:
          - $ref: '#/components/schemas/TodayBudget'
          nullable: true
          description: Null with no budget.
        dailyAverageAUD:
          type: string
          readOnly: true
          description: Omits bookings and deposits.
        availableAUD:
          type: string
          readOnly: true
          description: The total balance, plus `cashAUD`.
        cashAUD:
          type: string
          readOnly: true
          description: Cash that the user has counted, or adds cash expenses for.
        affordableDailyAUD:
          type: string
          readOnly: true
          description: '`availableAUD` for each remaining day, plus a day''s top-ups.'
        runsOutOn:
          type: string
          format: date
          nullable: true
          description: Null if `availableAUD` and auto top-up last the trip at `dailyAverageAUD`.
      required:
      - affordableDailyAUD
      - availableAUD
      - cashAUD
      - dailyAverageAUD
      - runsOutOn
      - secondsUntilDayEnds
      - spentToday
      - todayBudget
    TripPage:
      type: object
      description: One page of a paginated list.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Trip'
      required:
      - nextCursor
      - results
    TripReference:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        countries:
          type: array
          items:
            type: string
      required:
      - countries
      - id
      - name
    TripWrapUp:
      type: object
      properties:
        openHolds:
          type: array
          items:
            $ref: '#/components/schemas/Hold'
        splitsToCollect:
          type: array
          items:
            $ref: '#/components/schemas/UnsettledSplit'
        splitsToPay:
          type: array
          items:
            $ref: '#/components/schemas/UnsettledSplit'
        groupBalances:
          type: array
          items:
            $ref: '#/components/schemas/UnsettledGroup'
        leftoverWallets:
          type: array
          items:
            $ref: '#/components/schemas/Wallet'
        leftoverAUD:
          type: string
          readOnly: true
      required:
      - groupBalances
      - leftoverAUD
      - leftoverWallets
      - openHolds
      - splitsToCollect
      - splitsToPay
    UnreadCount:
      type: object
      properties:
        unreadCount:
          type: integer
          maximum: 100
          description: The maximum stands for that many or more.
      required:
      - unreadCount
    UnsettledGroup:
      type: object
      properties:
        groupId:
          type: string
          format: uuid
        groupName:
          type: string
        balanceAUD:
          type: string
          readOnly: true
          description: Positive if the reader is owed money.
        names:
          type: array
          items:
            type: string
          description: Who should pay the reader, or be paid by them.
      required:
      - balanceAUD
      - groupId
      - groupName
      - names
    UnsettledSplit:
      type: object
      properties:
        splitId:
          type: string
          format: uuid
        title:
          type: string
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        amount:
          type: string
          readOnly: true
        names:
          type: array
          items:
            type: string
          description: Who owes `amount`, or whom it is owed to.
      required:
      - amount
      - currency
      - names
      - splitId
      - title
    UpdateNotificationPreferenceRequest:
      type: object
      properties:
        category:
          enum:
          - purchases
          - payments
          - splits
          - cashback
          - rates
          - account
          - security
          type: string
        isMuted:
          type: boolean
      required:
      - category
      - isMuted
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          maxLength: 254
        mobile:
          type: string
          readOnly: true
          maxLength: 16
        isMobileConfirmed:
          type: boolean
          readOnly: true
        legalName:
          type: string
          readOnly: true
          maxLength: 120
        dob:
          type: string
          format: date
          readOnly: true
          nullable: true
          title: Date of birth
        address:
          allOf:
          - $ref: '#/components/schemas/Address'
          readOnly: true
          nullable: true
        residencyCountry:
          type: string
          readOnly: true
        signUpStep:
          enum:
          - personal_details
          - identity_document
          - complete
          type: string
          readOnly: true
        kycState:
          enum:
          - pending
          - verified
          - rejected
          type: string
          readOnly: true
        kycReviewReason:
          enum:
          - manual_check
          - duplicate_identity
          - null
          type: string
          nullable: true
          readOnly: true
        remainingResubmissionCount:
          type: integer
          readOnly: true
          description: How many more times a rejected user can submit their details.
            Otherwise 0.
        isSuspended:
          type: boolean
          readOnly: true
        cardProgram:
          enum:
          - standard
          - student
          - youth
          type: string
          readOnly: true
        restrictedUntil:
          type: string
          format: date-time
          nullable: true
          description: When the restriction after a password reset ends. Null if none
            applies.
          readOnly: true
        restrictionCapAUD:
          type: string
          readOnly: true
          default: 500
          description: Until `restrictedUntil`, the cap on loads and the cap on online
            spending.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - address
      - cardProgram
      - createdAt
      - dob
      - email
      - id
      - isMobileConfirmed
      - isSuspended
      - kycReviewReason
      - kycState
      - legalName
      - mobile
      - remainingResubmissionCount
      - residencyCountry
      - restrictedUntil
      - restrictionCapAUD
      - signUpStep
    VerifyCodeRequest:
      type: object
      properties:
        codeId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        hardwareId:
          type: string
          minLength: 1
          maxLength: 100
        deviceName:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - code
      - codeId
      - deviceName
      - hardwareId
    VerifyPasswordRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    Wallet:
      type: object
      properties:
        id:
          type: string
          format: uuid
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        balance:
          type: string
          readOnly: true
        heldAmount:
          type: string
          readOnly: true
        balanceAUD:
          type: string
          readOnly: true
        rateFreshness:
          allOf:
          - $ref: '#/components/schemas/RateFreshness'
          nullable: true
        updatedAt:
          type: string
          format: date-time
      required:
      - balance
      - balanceAUD
      - currency
      - heldAmount
      - id
      - rateFreshness
      - updatedAt
    WalletCheck:
      type: object
      properties:
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        balance:
          type: string
          readOnly: true
      required:
      - balance
      - currency
    WalletPayment:
      type: object
      properties:
        walletId:
          type: string
          format: uuid
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        amount:
          type: string
          readOnly: true
          description: Negative, like the transaction's amount.
      required:
      - amount
      - currency
      - walletId
    Withdrawal:
      type: object
      properties:
        transactionId:
          type: string
          format: uuid
        receiptNumber:
          type: string
        amount:
          type: string
          readOnly: true
        bankDetails:
          $ref: '#/components/schemas/BankDetails'
        swaps:
          type: array
          items:
            $ref: '#/components/schemas/Swap'
        reviewReason:
          type: string
          nullable: true
        arrivesOn:
          type: string
          format: date
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - amount
      - arrivesOn
      - bankDetails
      - createdAt
      - receiptNumber
      - reviewReason
      - swaps
      - transactionId
    WithdrawalLine:
      type: object
      properties:
        currency:
          enum:
          - AUD
          - USD
          - EUR
          - GBP
          - NZD
          - JPY
          - SGD
          - THB
          - IDR
          - CAD
          - HKD
          - CHF
          - CNY
          - KRW
          - MYR
          - PHP
          - INR
          - VND
          - FJD
          - AED
          - ZAR
          type: string
        amount:
          type: string
          readOnly: true
          description: What leaves the wallet. It can be zero.
        amountAUD:
          type: string
          readOnly: true
        rate:
          type: string
          readOnly: true
          nullable: true
          description: Null if nothing is swapped.
        remainder:
          type: string
          readOnly: true
          description: What was chosen, and cannot go today.
        remainderReason:
          enum:
          - send_cap
          - swap_cap
          - rate_unavailable
          - below_one_cent
          - null
          type: string
          nullable: true
        heldAmount:
          type: string
          readOnly: true
      required:
      - amount
      - amountAUD
      - currency
      - heldAmount
      - rate
      - remainder
      - remainderReason
    WithdrawalQuote:
      type: object
      properties:
        amount:
          type: string
          readOnly: true
          description: The payout in AUD. Zero if nothing can go today.
        lines:
          type: array
          items:
            $ref: '#/components/schemas/WithdrawalLine'
        debtAUD:
          type: string
          readOnly: true
          description: The negative AUD balance, which the lines repay first.
        quoteIds:
          type: array
          items:
            type: string
            format: uuid
        lifetimeSeconds:
          type: integer
          nullable: true
          description: Null with no swap.
        reviewReason:
          type: string
          nullable: true
        arrivesOn:
          type: string
          format: date
          nullable: true
          description: Null if it needs a review.
        dailyCapAUD:
          type: string
          readOnly: true
        capResetsAt:
          type: string
          format: date-time
      required:
      - amount
      - arrivesOn
      - capResetsAt
      - dailyCapAUD
      - debtAUD
      - lifetimeSeconds
      - lines
      - quoteIds
      - reviewReason
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    pollToken:
      type: http
      scheme: bearer
      description: From `issuePollToken`.
servers:
- url: /api/v1
