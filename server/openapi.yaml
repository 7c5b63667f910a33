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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
  /loads:
    post:
      operationId: createLoad
      description: Refused with `action_in_progress` for as long as the charge's outcome
        is unknown.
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
        default:
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
          description: The request was refused.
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
    CreateLoadRequest:
      type: object
      properties:
        amount:
          type: string
          pattern: ^[0-9]{1,12}(\.[0-9]{1,6})?$
        fundingCardId:
          type: string
          format: uuid
      required:
      - amount
      - fundingCardId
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
    CreateSwapRequest:
      type: object
      properties:
        quoteId:
          type: string
          format: uuid
      required:
      - quoteId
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
      - name
      - publishedAt
      - unitsPerAUD
      - walletDecimalPlaces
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
      required:
      - brand
      - id
      - last4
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
      - newBalance
      - receiptNumber
      - transactionId
    LoadLimits:
      type: object
      description: Every amount is in AUD.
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
      required:
      - dailyCap
      - fee
      - maxAmount
      - minAmount
      - remainingToday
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
      description: One page of a growing list.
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
          description: The end of `validUntil` in Sydney.
        qrCodeValue:
          type: string
          nullable: true
          description: Null unless the ID is approved.
          readOnly: true
        rejectionReason:
          type: string
          nullable: true
          readOnly: true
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
