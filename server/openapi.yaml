openapi: 3.0.3
info:
  title: Curlew API
  version: '1'
paths:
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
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
    CreateSwapRequest:
      type: object
      properties:
        quoteId:
          type: string
          format: uuid
      required:
      - quoteId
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
          readOnly: true
          nullable: true
      required:
      - body
      - key
      - statusCode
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
    RefreshTokensRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refreshToken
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
      required:
      - totalAUD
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
        cardProgram:
          enum:
          - standard
          - student
          - youth
          type: string
          readOnly: true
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
      - kycState
      - legalName
      - mobile
      - residencyCountry
      - signUpStep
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
        updatedAt:
          type: string
          format: date-time
      required:
      - balance
      - balanceAUD
      - currency
      - heldAmount
      - id
      - updatedAt
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
servers:
- url: /api/v1
