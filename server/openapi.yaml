openapi: 3.0.3
info:
  title: Sukun API
  version: 1.0.0
  description: Geocoding, mosque search and receipt verification. No request is stored.
paths:
  /entitlement/check:
    post:
      operationId: checkEntitlement
      description: 'An invalid, expired or refunded receipt is 200 with `premium:
        false`.'
      summary: Verify a store receipt
      tags:
      - entitlement
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntitlementRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EntitlementResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A parameter is missing or invalid.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request body exceeds 64 KB.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The body is not JSON.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The client address exceeded the request rate. See the Retry-After
            header.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The store is unreachable, throttling or not configured.
  /geocode:
    get:
      operationId: geocodePlace
      summary: Find a city or airport
      parameters:
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
          minLength: 1
        description: A city, an airport or a prefix of one, then optionally a region
          or country.
        required: true
      tags:
      - geocode
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeocodeResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A parameter is missing or invalid.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: No city or airport matches q.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request body exceeds 64 KB.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The client address exceeded the request rate. See the Retry-After
            header.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The database is unreachable.
  /mosques:
    get:
      operationId: listMosques
      description: 'Nearest first within 128 km: the 20 nearest, plus any within 1.6
        km beyond the 20th, at most 500.'
      summary: List nearby mosques
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - mosques
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Mosque'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: A parameter is missing or invalid.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The request body exceeds 64 KB.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The client address exceeded the request rate. See the Retry-After
            header.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: The database is unreachable.
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier of the cause.
        message:
          type: string
          description: Explanation for developers, in English.
      required:
      - code
      - message
    EntitlementRequest:
      type: object
      properties:
        platform:
          $ref: '#/components/schemas/PlatformEnum'
        receipt:
          type: string
          description: StoreKit 2 signed transaction, or Google Play purchase token.
          minLength: 1
      required:
      - platform
      - receipt
    EntitlementResult:
      type: object
      properties:
        premium:
          type: boolean
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: End of the paid or grace period. Null unless premium.
        productId:
          type: string
          nullable: true
          description: Null unless premium.
      required:
      - expiresAt
      - premium
      - productId
    GeocodeResult:
      type: object
      properties:
        name:
          type: string
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        tz:
          type: string
          description: IANA time zone.
        country:
          type: string
          description: ISO 3166-1 alpha-2.
        region:
          type: string
          description: State or province, or empty.
        kind:
          $ref: '#/components/schemas/KindEnum'
        code:
          type: string
          description: IATA code, or empty.
        city:
          type: string
          description: An airport's city, else the name.
        alternatives:
          type: array
          items:
            $ref: '#/components/schemas/Place'
          description: Up to 7 further matches, best first.
      required:
      - alternatives
      - city
      - code
      - country
      - kind
      - lat
      - lon
      - name
      - region
      - tz
    KindEnum:
      enum:
      - city
      - airport
      type: string
    Mosque:
      type: object
      properties:
        name:
          type: string
          description: Local name, or empty.
        nameAr:
          type: string
          description: Arabic name, or empty.
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        straightKm:
          type: number
          format: double
          minimum: 0
          description: Great-circle distance.
        driveMin:
          type: integer
          minimum: 1
          description: Driving time estimated from straightKm.
      required:
      - driveMin
      - lat
      - lon
      - name
      - nameAr
      - straightKm
    Place:
      type: object
      properties:
        name:
          type: string
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        tz:
          type: string
          description: IANA time zone.
        country:
          type: string
          description: ISO 3166-1 alpha-2.
        region:
          type: string
          description: State or province, or empty.
        kind:
          $ref: '#/components/schemas/KindEnum'
        code:
          type: string
          description: IATA code, or empty.
        city:
          type: string
          description: An airport's city, else the name.
      required:
      - city
      - code
      - country
      - kind
      - lat
      - lon
      - name
      - region
      - tz
    PlatformEnum:
      enum:
      - ios
      - android
      type: string
