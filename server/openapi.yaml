openapi: 3.1.0
info:
  title: Watchpost API
  version: 1.1.0
paths:
  /activity:
    get:
      operationId: activity_list
      tags:
      - activity
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedActivityEntryList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/audit-entries:
    get:
      operationId: admin_audit_entries_list
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - changes
          - sign_ins
          type: string
          minLength: 1
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: subjectId
        schema:
          type: string
          format: uuid
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuditEntryList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/checkpoints:
    get:
      operationId: admin_checkpoints_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAdminCheckpointList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: admin_checkpoints_create
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminCheckpointRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminCheckpoint'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/checkpoints/{id}:
    get:
      operationId: admin_checkpoints_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminCheckpoint'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: admin_checkpoints_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminCheckpointRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminCheckpoint'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: admin_checkpoints_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/checkpoints/{id}/deletion:
    get:
      operationId: admin_checkpoints_deletion_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/checkpoints/{id}/replace-code:
    post:
      operationId: admin_checkpoints_replace_code_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminCheckpoint'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/contacts:
    get:
      operationId: admin_contacts_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAdminContactList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: admin_contacts_create
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminContactRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminContact'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/contacts/{id}:
    get:
      operationId: admin_contacts_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminContact'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: admin_contacts_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminContactRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminContact'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: admin_contacts_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/contacts/{id}/deletion:
    get:
      operationId: admin_contacts_deletion_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/organisation:
    get:
      operationId: admin_organisation_retrieve
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminOverview'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: admin_organisation_partial_update
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrganisationSettingsRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminOverview'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/schedules:
    get:
      operationId: admin_schedules_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAdminScheduleList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: admin_schedules_create
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminScheduleRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSchedule'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/schedules/{id}:
    get:
      operationId: admin_schedules_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSchedule'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: admin_schedules_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminScheduleRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSchedule'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: admin_schedules_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/schedules/{id}/deletion:
    get:
      operationId: admin_schedules_deletion_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/sites:
    get:
      operationId: admin_sites_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAdminSiteList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: admin_sites_create
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminSiteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSite'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/sites/{id}:
    get:
      operationId: admin_sites_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSite'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: admin_sites_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminSiteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSite'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: admin_sites_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/sites/{id}/checkpoints:
    get:
      operationId: admin_sites_checkpoints_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SiteCheckpoints'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/sites/{id}/deletion:
    get:
      operationId: admin_sites_deletion_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/sites/{id}/qr-sheet:
    get:
      operationId: admin_sites_qr_sheet_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/sites/{id}/replace-code:
    post:
      operationId: admin_sites_replace_code_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSite'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/time-zones:
    get:
      operationId: admin_time_zones_retrieve
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeZoneList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/users:
    get:
      operationId: admin_users_list
      parameters:
      - in: query
        name: canPatrol
        schema:
          type: boolean
          default: false
        description: Lists only active officers and supervisors.
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: role
        schema:
          enum:
          - staff
          - officer
          - supervisor
          - admin
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAdminUserList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: admin_users_create
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminUserRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminUser'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/users/{id}:
    get:
      operationId: admin_users_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminUser'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: admin_users_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminUserRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminUser'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: admin_users_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/users/{id}/deletion:
    get:
      operationId: admin_users_deletion_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionPreview'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/users/{id}/reset-password:
    post:
      operationId: admin_users_reset_password_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetPasswordRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /admin/users/{id}/sign-out:
    post:
      operationId: admin_users_sign_out_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts:
    get:
      operationId: alerts_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: state
        schema:
          enum:
          - active
          - closed
          type: string
          default: active
          minLength: 1
      tags:
      - alerts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: alerts_create
      description: Raise an alert. Repeating an id returns the stored alert's receipt
        with a 200.
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RaiseAlertRequest'
        required: true
      security:
      - alertToken: []
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertReceipt'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertReceipt'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts/{id}:
    get:
      operationId: alerts_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts/{id}/acknowledge:
    post:
      operationId: alerts_acknowledge_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts/{id}/escalate:
    post:
      operationId: alerts_escalate_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EscalateAlertRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts/{id}/location:
    post:
      operationId: alerts_location_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertLocationRequest'
        required: true
      security:
      - alertToken: []
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts/{id}/mark-safe:
    post:
      operationId: alerts_mark_safe_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - alertToken: []
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts/{id}/request-escalation:
    post:
      operationId: alerts_request_escalation_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts/{id}/resolve:
    post:
      operationId: alerts_resolve_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResolveAlertRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /alerts/live:
    get:
      operationId: alerts_live_retrieve
      description: Everything that a phone's sirens and banners depend on.
      tags:
      - alerts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveState'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/alert-token/revoke:
    post:
      operationId: auth_alert_token_revoke_create
      tags:
      - auth
      security:
      - alertToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/change-password:
    post:
      operationId: auth_change_password_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangePasswordRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: The refresh token in the body is the credential.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: The refresh token in the body is the credential.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/sso/start:
    post:
      operationId: auth_sso_start_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInUrl'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/token:
    post:
      operationId: auth_token_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExchangeCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /contacts:
    get:
      operationId: contacts_list
      tags:
      - contacts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEmergencyContactList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /dashboard:
    get:
      operationId: dashboard_retrieve
      parameters:
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - dashboard
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /dashboard/shifts:
    get:
      operationId: dashboard_shifts_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isDisconnected
        schema:
          type: boolean
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - dashboard
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOpenShiftList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /deliveries/confirm:
    post:
      operationId: deliveries_confirm_create
      tags:
      - deliveries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmDeliveriesRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /deliveries/test:
    post:
      operationId: deliveries_test_create
      tags:
      - deliveries
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /gate-events:
    get:
      operationId: gate_events_list
      description: One vehicle's history, newest first. An unknown plate has an empty
        one.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: plate
        schema:
          type: string
          minLength: 1
          maxLength: 40
        required: true
      tags:
      - gate-events
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGateEventList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: gate_events_create
      description: Log an entry or an exit. Repeating an id returns the stored event
        with a 200.
      tags:
      - gate-events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordGateEventRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GateEvent'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GateEvent'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health/live:
    get:
      operationId: health_live_retrieve
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health/ready:
    get:
      operationId: health_ready_retrieve
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Readiness'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Readiness'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /incidents:
    get:
      operationId: incidents_list
      parameters:
      - in: query
        name: alertId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: scope
        schema:
          enum:
          - mine
          - assigned
          - all
          type: string
          default: mine
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: severity
        schema:
          enum:
          - low
          - medium
          - high
          - critical
          type: string
          minLength: 1
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - active
          - open
          - assigned
          - investigating
          - escalated
          - closed
          type: string
          minLength: 1
      tags:
      - incidents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIncidentList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: incidents_create
      description: File an incident. Repeating an id returns the stored incident with
        a 200.
      tags:
      - incidents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FileIncidentRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncidentDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncidentDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /incidents/{id}:
    get:
      operationId: incidents_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncidentDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /incidents/{id}/assign:
    post:
      operationId: incidents_assign_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignIncidentRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncidentDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /incidents/{id}/assignees:
    get:
      operationId: incidents_assignees_list
      description: The users to whom this incident can be assigned.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      tags:
      - incidents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIncidentAssigneeList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /incidents/{id}/close:
    post:
      operationId: incidents_close_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncidentDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /incidents/{id}/escalate:
    post:
      operationId: incidents_escalate_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncidentDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /incidents/{id}/investigate:
    post:
      operationId: incidents_investigate_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncidentDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /incidents/{id}/notes:
    post:
      operationId: incidents_notes_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddNoteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncidentDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /incidents/{id}/witnesses:
    post:
      operationId: incidents_witnesses_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddWitnessRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncidentDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /incidents/{id}/witnesses/{witness_id}/confirm:
    post:
      operationId: incidents_witnesses_confirm_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: witnessId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncidentDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /location-pings:
    post:
      operationId: location_pings_create
      tags:
      - location-pings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateMeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /media:
    post:
      operationId: media_create
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /media/{id}:
    get:
      operationId: media_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - accessToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /media/{id}/thumbnail:
    get:
      operationId: media_thumbnail_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - accessToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /media/{id}/upload:
    get:
      operationId: media_upload_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: media_upload_partial_update
      parameters:
      - in: header
        name: Upload-Offset
        schema:
          type: integer
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      requestBody:
        content:
          application/offset+octet-stream:
            schema:
              type: string
              format: binary
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: media_upload_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /musters:
    get:
      operationId: musters_list
      description: 'Closed musters: all of them for a supervisor, else those with
        the caller on the roll.'
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      tags:
      - musters
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMusterList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: musters_create
      description: Start a muster. If the site has an open one, return it with a 200.
      tags:
      - musters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartMusterRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Muster'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Muster'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /musters/{id}:
    get:
      operationId: musters_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - musters
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Muster'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /musters/{id}/check-in:
    post:
      operationId: musters_check_in_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - musters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MusterCheckInRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Muster'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /musters/{id}/close:
    post:
      operationId: musters_close_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - musters
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Muster'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /musters/{id}/roll:
    get:
      operationId: musters_roll_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: status
        schema:
          enum:
          - missing
          - present
          type: string
          default: missing
          minLength: 1
      tags:
      - musters
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRollEntryList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /musters/{id}/roll/{entry_id}/mark-missing:
    post:
      operationId: musters_roll_mark_missing_create
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - musters
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /musters/{id}/roll/{entry_id}/mark-present:
    post:
      operationId: musters_roll_mark_present_create
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - musters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkPresentRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /musters/check-in:
    post:
      operationId: musters_check_in_at_site
      description: Check in to the muster that was open at a site at the given time.
      tags:
      - musters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SiteCheckInRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Muster'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /musters/open:
    get:
      operationId: musters_open_retrieve
      tags:
      - musters
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpenMusters'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /organisations:
    get:
      operationId: organisations_list
      parameters:
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - organisations
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrganisationList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /patrol-runs:
    get:
      operationId: patrol_runs_list
      description: A supervisor gets the organisation's runs, and an officer their
        own.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
      - in: query
        name: view
        schema:
          enum:
          - active
          - upcoming
          - recent
          - missed
          - flagged
          type: string
          default: recent
          minLength: 1
      tags:
      - patrol-runs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPatrolRunSummaryList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /patrol-runs/{id}:
    get:
      operationId: patrol_runs_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patrol-runs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatrolRun'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /patrol-runs/{id}/check-ins:
    post:
      operationId: patrol_runs_check_ins_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patrol-runs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateCheckInRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatrolRun'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /patrol-runs/{id}/finish:
    post:
      operationId: patrol_runs_finish_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patrol-runs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FinishPatrolRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatrolRun'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /patrol-runs/{id}/start:
    post:
      operationId: patrol_runs_start_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patrol-runs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatrolTimeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatrolRun'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /patrol-runs/current:
    get:
      operationId: patrol_runs_current_list
      description: The caller's scheduled and running patrols, with their checkpoints.
      tags:
      - patrol-runs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPatrolRunList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shifts:
    post:
      operationId: shifts_create
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartShiftRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentShift'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shifts/{id}/end:
    post:
      operationId: shifts_end_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shifts
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shifts/current:
    get:
      operationId: shifts_current_retrieve
      tags:
      - shifts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentShift'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: shifts_current_partial_update
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateShiftRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentShift'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shifts/current/end:
    post:
      operationId: shifts_current_end_create
      tags:
      - shifts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentShift'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sites:
    get:
      operationId: sites_list
      tags:
      - sites
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSiteList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vehicles:
    get:
      operationId: vehicles_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          maxLength: 40
      tags:
      - vehicles
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVehicleList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /vehicles/on-site:
    get:
      operationId: vehicles_on_site_list
      description: The vehicles whose newest event is an entry, at any site.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - vehicles
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOnSiteVehicleList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /visitors:
    get:
      operationId: visitors_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: view
        schema:
          enum:
          - pending
          - approved
          - on_site
          - history
          - all
          type: string
          minLength: 1
        required: true
      tags:
      - visitors
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisitorList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: visitors_create
      description: Request a visit. Repeating an id returns the stored visitor with
        a 200.
      tags:
      - visitors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestVisitRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /visitors/{id}:
    get:
      operationId: visitors_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visitors
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /visitors/{id}/approve:
    post:
      operationId: visitors_approve_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visitors
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /visitors/{id}/check-in:
    post:
      operationId: visitors_check_in_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visitors
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /visitors/{id}/check-out:
    post:
      operationId: visitors_check_out_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visitors
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /visitors/{id}/reject:
    post:
      operationId: visitors_reject_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visitors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectVisitorRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /visitors/counts:
    get:
      operationId: visitors_counts_retrieve
      parameters:
      - in: query
        name: siteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visitors
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorCounts'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /visitors/mine:
    get:
      operationId: visitors_mine_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      tags:
      - visitors
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisitorList'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /visitors/walk-ins:
    post:
      operationId: visitors_walk_ins_create
      description: Create, approve and check in a visitor. Repeating an id returns
        it with a 200.
      tags:
      - visitors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterWalkInRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorDetail'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    AccountUpdateEvent:
      type: object
      properties:
        type:
          type: string
          const: account:update
      required:
      - type
    Acknowledgement:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        userName:
          type: string
        at:
          type: string
          format: date-time
      required:
      - at
      - userId
      - userName
    ActivityEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The record's id. A shift's start and end share it.
        kind:
          $ref: '#/components/schemas/ActivityKind'
        title:
          type: string
        detail:
          type: string
        at:
          type: string
          format: date-time
        noteState:
          oneOf:
          - $ref: '#/components/schemas/NoteState'
          - $ref: '#/components/schemas/Null'
      required:
      - at
      - detail
      - id
      - kind
      - noteState
      - title
    ActivityKind:
      enum:
      - shift_start
      - shift_end
      - panic
      - note
      - gate
      - incident
      - patrol
      - visitor
      - muster
      type: string
    AddNoteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - id
      - text
    AddWitnessRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        contact:
          type: string
          maxLength: 120
      required:
      - id
      - name
    AdminCheckpoint:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
          readOnly: true
        label:
          type: string
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        qrValue:
          type: string
          readOnly: true
      required:
      - id
      - label
      - lat
      - lng
      - qrValue
      - siteId
      - siteName
    AdminCheckpointRequest:
      type: object
      properties:
        siteId:
          type: string
          format: uuid
        label:
          type: string
          minLength: 1
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - label
      - lat
      - lng
      - siteId
    AdminContact:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        scope:
          $ref: '#/components/schemas/ContactScope'
        state:
          type:
          - string
          - 'null'
          maxLength: 80
        service:
          $ref: '#/components/schemas/ContactService'
        label:
          type: string
          maxLength: 120
        number:
          type: string
          maxLength: 32
      required:
      - id
      - label
      - number
      - scope
      - service
      - state
    AdminContactRequest:
      type: object
      properties:
        scope:
          $ref: '#/components/schemas/ContactScope'
        state:
          type:
          - string
          - 'null'
          maxLength: 80
        service:
          $ref: '#/components/schemas/ContactService'
        label:
          type: string
          minLength: 1
          maxLength: 120
        number:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - label
      - number
      - scope
      - service
    AdminOverview:
      type: object
      properties:
        acknowledgementTimeoutSeconds:
          type: integer
        hasSso:
          type: boolean
        siteCount:
          type: integer
        userCount:
          type: integer
        supervisorCount:
          type: integer
          description: Active supervisors only.
        checkpointCount:
          type: integer
        scheduleCount:
          type: integer
        contactCount:
          type: integer
      required:
      - acknowledgementTimeoutSeconds
      - checkpointCount
      - contactCount
      - hasSso
      - scheduleCount
      - siteCount
      - supervisorCount
      - userCount
    AdminSchedule:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
          readOnly: true
        assigneeId:
          type: string
          format: uuid
        assigneeName:
          type: string
          readOnly: true
        hasEligibleAssignee:
          type: boolean
          readOnly: true
        checkpointIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
          minItems: 1
        startTime:
          type: string
          pattern: ^[0-9]{2}:[0-9]{2}$
          description: HH:mm in the site's time zone.
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: Monday is 1 and Sunday is 7.
          maxItems: 7
          minItems: 1
        windowMin:
          type: integer
          maximum: 720
          minimum: 5
      required:
      - assigneeId
      - assigneeName
      - checkpointIds
      - hasEligibleAssignee
      - id
      - name
      - siteId
      - siteName
      - startTime
      - weekdays
      - windowMin
    AdminScheduleRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        siteId:
          type: string
          format: uuid
        assigneeId:
          type: string
          format: uuid
        checkpointIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
          minItems: 1
        startTime:
          type: string
          pattern: ^[0-9]{2}:[0-9]{2}$
          description: HH:mm in the site's time zone.
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: Monday is 1 and Sunday is 7.
          maxItems: 7
          minItems: 1
        windowMin:
          type: integer
          maximum: 720
          minimum: 5
      required:
      - assigneeId
      - checkpointIds
      - name
      - siteId
      - startTime
      - weekdays
      - windowMin
    AdminSite:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        state:
          type: string
          maxLength: 80
        timeZone:
          type: string
          maxLength: 64
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        assemblyQrValue:
          type: string
          readOnly: true
      required:
      - assemblyQrValue
      - id
      - lat
      - lng
      - name
      - state
      - timeZone
    AdminSiteRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        state:
          type: string
          minLength: 1
          maxLength: 80
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
      - name
      - state
      - timeZone
    AdminUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          maxLength: 32
        role:
          $ref: '#/components/schemas/Role'
        siteId:
          type:
          - string
          - 'null'
          format: uuid
        siteName:
          type:
          - string
          - 'null'
          readOnly: true
        isActive:
          type: boolean
        hasPassword:
          type: boolean
          readOnly: true
        mustChangePassword:
          type: boolean
          readOnly: true
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/UserAction'
          readOnly: true
      required:
      - allowedActions
      - email
      - hasPassword
      - id
      - isActive
      - mustChangePassword
      - name
      - phone
      - role
      - siteId
      - siteName
    AdminUserRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        phone:
          type: string
          maxLength: 32
        role:
          $ref: '#/components/schemas/Role'
        siteId:
          type:
          - string
          - 'null'
          format: uuid
        isActive:
          type: boolean
        initialPassword:
          type: string
          writeOnly: true
          minLength: 1
          description: On creation only. Omit it for single sign-on.
          maxLength: 128
      required:
      - email
      - name
      - role
    Alert:
      type: object
      description: The part of an alert that is the same for every viewer.
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/AlertStatus'
        receivedAt:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/AlertType'
        siteId:
          type:
          - string
          - 'null'
          format: uuid
        siteName:
          type:
          - string
          - 'null'
        raisedBy:
          type: string
          format: uuid
        raiserName:
          type: string
        raiserRole:
          $ref: '#/components/schemas/Role'
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
        accuracyM:
          type:
          - number
          - 'null'
          format: double
        locatedAt:
          type:
          - string
          - 'null'
          format: date-time
        createdAt:
          type: string
          format: date-time
        isActive:
          type: boolean
        isAwaitingResponse:
          type: boolean
        acks:
          type: array
          items:
            $ref: '#/components/schemas/Acknowledgement'
        outcome:
          oneOf:
          - $ref: '#/components/schemas/AlertOutcome'
          - $ref: '#/components/schemas/Null'
        version:
          type: integer
      required:
      - accuracyM
      - acks
      - createdAt
      - id
      - isActive
      - isAwaitingResponse
      - lat
      - lng
      - locatedAt
      - outcome
      - raisedBy
      - raiserName
      - raiserRole
      - receivedAt
      - siteId
      - siteName
      - status
      - type
      - version
    AlertAckEvent:
      type: object
      properties:
        alert:
          $ref: '#/components/schemas/Alert'
        type:
          type: string
          const: alert:ack
      required:
      - alert
      - type
    AlertAction:
      enum:
      - acknowledge
      - request_escalation
      - escalate
      - resolve
      - mark_safe
      type: string
    AlertDetail:
      type: object
      description: An alert as one user may see it.
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/AlertStatus'
        receivedAt:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/AlertType'
        siteId:
          type:
          - string
          - 'null'
          format: uuid
        siteName:
          type:
          - string
          - 'null'
        raisedBy:
          type: string
          format: uuid
        raiserName:
          type: string
        raiserRole:
          $ref: '#/components/schemas/Role'
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
        accuracyM:
          type:
          - number
          - 'null'
          format: double
        locatedAt:
          type:
          - string
          - 'null'
          format: date-time
        createdAt:
          type: string
          format: date-time
        isActive:
          type: boolean
        isAwaitingResponse:
          type: boolean
        acks:
          type: array
          items:
            $ref: '#/components/schemas/Acknowledgement'
        outcome:
          oneOf:
          - $ref: '#/components/schemas/AlertOutcome'
          - $ref: '#/components/schemas/Null'
        version:
          type: integer
        instruction:
          oneOf:
          - $ref: '#/components/schemas/Instruction'
          - $ref: '#/components/schemas/Null'
        resolutionNote:
          type: string
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/AlertAction'
        raiserPhone:
          type:
          - string
          - 'null'
        recipientCount:
          type: integer
        deliveredCount:
          type: integer
        firstDeliveredAt:
          type:
          - string
          - 'null'
          format: date-time
        responders:
          type: array
          items:
            $ref: '#/components/schemas/Responder'
      required:
      - accuracyM
      - acks
      - allowedActions
      - createdAt
      - deliveredCount
      - firstDeliveredAt
      - id
      - instruction
      - isActive
      - isAwaitingResponse
      - lat
      - lng
      - locatedAt
      - outcome
      - raisedBy
      - raiserName
      - raiserPhone
      - raiserRole
      - receivedAt
      - recipientCount
      - resolutionNote
      - responders
      - siteId
      - siteName
      - status
      - timeline
      - type
      - version
    AlertEscalatedEvent:
      type: object
      properties:
        alert:
          $ref: '#/components/schemas/Alert'
        type:
          type: string
          const: alert:escalated
      required:
      - alert
      - type
    AlertLocationRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          maximum: 100000
          minimum: 0
        locatedAt:
          type: string
          format: date-time
      required:
      - accuracyM
      - lat
      - lng
      - locatedAt
    AlertNewEvent:
      type: object
      properties:
        alert:
          $ref: '#/components/schemas/Alert'
        type:
          type: string
          const: alert:new
        sequence:
          type: integer
        reason:
          $ref: '#/components/schemas/DeliveryReason'
      required:
      - alert
      - reason
      - sequence
      - type
    AlertOutcome:
      enum:
      - real
      - false_alarm
      - drill
      type: string
    AlertReceipt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/AlertStatus'
        receivedAt:
          type: string
          format: date-time
      required:
      - id
      - receivedAt
      - status
    AlertResolvedEvent:
      type: object
      properties:
        alert:
          $ref: '#/components/schemas/Alert'
        type:
          type: string
          const: alert:resolved
      required:
      - alert
      - type
    AlertSafeEvent:
      type: object
      properties:
        alert:
          $ref: '#/components/schemas/Alert'
        type:
          type: string
          const: alert:safe
      required:
      - alert
      - type
    AlertStatus:
      enum:
      - open
      - acknowledged
      - escalated
      - safe
      - resolved
      type: string
    AlertType:
      enum:
      - panic
      - duress
      type: string
    AlertUpdateEvent:
      type: object
      properties:
        alert:
          $ref: '#/components/schemas/Alert'
        type:
          type: string
          const: alert:update
      required:
      - alert
      - type
    ApiError:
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
      - fieldErrors
      - message
    AssignIncidentRequest:
      type: object
      properties:
        assigneeId:
          type: string
          format: uuid
      required:
      - assigneeId
    AuditAction:
      enum:
      - signed_in
      - signed_out_by_admin
      - password_changed
      - password_reset
      - created
      - updated
      - archived
      - deleted
      - imported
      - code_replaced
      type: string
    AuditChange:
      type: object
      properties:
        label:
          type: string
        oldValue:
          type: string
        newValue:
          type: string
      required:
      - label
      - newValue
      - oldValue
    AuditEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        at:
          type: string
          format: date-time
        actorName:
          type: string
          description: Empty for a management command.
        action:
          $ref: '#/components/schemas/AuditAction'
        subjectType:
          type: string
          maxLength: 64
        subjectName:
          type: string
        signInMethod:
          oneOf:
          - $ref: '#/components/schemas/SignInMethod'
          - $ref: '#/components/schemas/Null'
        changes:
          type: array
          items:
            $ref: '#/components/schemas/AuditChange'
      required:
      - action
      - actorName
      - at
      - changes
      - id
      - signInMethod
      - subjectName
      - subjectType
    AuthenticateMessage:
      type: object
      properties:
        type:
          type: string
          const: authenticate
        accessToken:
          type: string
        deviceToken:
          type: string
          format: uuid
      required:
      - accessToken
      - deviceToken
      - type
    ChangePasswordRequest:
      type: object
      properties:
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
        currentPassword:
          type: string
          maxLength: 128
      required:
      - newPassword
    CheckIn:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        at:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
        accuracyM:
          type:
          - number
          - 'null'
          format: double
        distanceM:
          type:
          - number
          - 'null'
          format: double
        flagged:
          type: boolean
        flagReason:
          oneOf:
          - $ref: '#/components/schemas/FlagReason'
          - $ref: '#/components/schemas/Null'
        isTyped:
          type: boolean
      required:
      - accuracyM
      - at
      - distanceM
      - flagReason
      - flagged
      - id
      - isTyped
      - lat
      - lng
      - receivedAt
    CheckInLocationRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          maximum: 100000
          minimum: 0
        isMocked:
          type: boolean
      required:
      - accuracyM
      - isMocked
      - lat
      - lng
    ClientMessage:
      oneOf:
      - $ref: '#/components/schemas/AuthenticateMessage'
      - $ref: '#/components/schemas/ConfirmMessage'
      - $ref: '#/components/schemas/PingMessage'
      - $ref: '#/components/schemas/PongMessage'
      discriminator:
        propertyName: type
        mapping:
          authenticate: '#/components/schemas/AuthenticateMessage'
          confirm: '#/components/schemas/ConfirmMessage'
          ping: '#/components/schemas/PingMessage'
          pong: '#/components/schemas/PongMessage'
    ConfirmDeliveriesRequest:
      type: object
      properties:
        deliveries:
          type: array
          items:
            $ref: '#/components/schemas/DeliveryKeyRequest'
          maxItems: 500
      required:
      - deliveries
    ConfirmMessage:
      type: object
      properties:
        subjectId:
          type: string
          format: uuid
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 1
        type:
          type: string
          const: confirm
      required:
      - sequence
      - subjectId
      - type
    ContactScope:
      enum:
      - national
      - state
      type: string
    ContactService:
      enum:
      - all
      - police
      - fire
      - medical
      - road_safety
      type: string
    CreateCheckInRequest:
      type: object
      properties:
        at:
          type: string
          format: date-time
          description: The device's time of the action.
        code:
          type: string
          minLength: 1
          maxLength: 200
        isTyped:
          type: boolean
        location:
          oneOf:
          - $ref: '#/components/schemas/CheckInLocationRequest'
          - type: 'null'
      required:
      - at
      - code
      - isTyped
      - location
    CreateUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        parentType:
          $ref: '#/components/schemas/MediaParentType'
        parentId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/MediaKind'
        bytes:
          type: integer
          minimum: 1
        thumbnail:
          type: string
          minLength: 1
          description: A frame of a video, as a JPEG in Base64.
          maxLength: 245760
        shouldRestart:
          type: boolean
          description: Starts a failed upload again from offset 0.
        queuedDurationMs:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: The time since the file was attached. A wrong clock does not
            distort it.
      required:
      - bytes
      - id
      - kind
      - parentId
      - parentType
    CurrentShift:
      type: object
      properties:
        shift:
          oneOf:
          - $ref: '#/components/schemas/Shift'
          - type: 'null'
      required:
      - shift
    Dashboard:
      type: object
      properties:
        openAlertCount:
          type: integer
        openIncidentCount:
          type: integer
        activeRunCount:
          type: integer
        onShiftCount:
          type: integer
        disconnectedCount:
          type: integer
        activeRuns:
          type: array
          items:
            $ref: '#/components/schemas/PatrolRunSummary'
        missedRunCount:
          type: integer
        missedRuns:
          type: array
          items:
            $ref: '#/components/schemas/PatrolRunSummary'
        flaggedCheckInCount:
          type: integer
        flaggedCheckIns:
          type: array
          items:
            $ref: '#/components/schemas/FlaggedCheckIn'
        positions:
          type: array
          items:
            $ref: '#/components/schemas/OfficerPosition'
      required:
      - activeRunCount
      - activeRuns
      - disconnectedCount
      - flaggedCheckInCount
      - flaggedCheckIns
      - missedRunCount
      - missedRuns
      - onShiftCount
      - openAlertCount
      - openIncidentCount
      - positions
    DeletionPreview:
      type: object
      properties:
        effects:
          type: array
          items:
            type: string
        refusal:
          type:
          - string
          - 'null'
      required:
      - effects
      - refusal
    DeliveryKeyRequest:
      type: object
      properties:
        subjectId:
          type: string
          format: uuid
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - sequence
      - subjectId
    DeliveryReason:
      enum:
      - raised
      - reminder
      - escalation_requested
      type: string
    DeliveryState:
      enum:
      - pending
      - delivered
      - acknowledged
      type: string
    Emergency:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        instruction:
          $ref: '#/components/schemas/Instruction'
        startedAt:
          type: string
          format: date-time
        isSilent:
          type: boolean
      required:
      - id
      - instruction
      - isSilent
      - siteId
      - siteName
      - startedAt
    EmergencyContact:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        scope:
          $ref: '#/components/schemas/ContactScope'
        state:
          type:
          - string
          - 'null'
          maxLength: 80
        service:
          $ref: '#/components/schemas/ContactService'
        label:
          type: string
          maxLength: 120
        number:
          type: string
          maxLength: 32
      required:
      - id
      - label
      - number
      - scope
      - service
      - state
    EmergencyUpdateEvent:
      type: object
      properties:
        type:
          type: string
          const: emergency:update
        siteId:
          type:
          - string
          - 'null'
          format: uuid
        emergency:
          oneOf:
          - $ref: '#/components/schemas/Emergency'
          - type: 'null'
      required:
      - emergency
      - siteId
      - type
    EscalateAlertRequest:
      type: object
      properties:
        instruction:
          $ref: '#/components/schemas/Instruction'
      required:
      - instruction
    ExchangeCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 1000
        codeVerifier:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9._~-]{43,128}$
      required:
      - code
      - codeVerifier
    FileIncidentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/IncidentCategory'
        severity:
          $ref: '#/components/schemas/IncidentSeverity'
        description:
          type: string
          minLength: 1
          maxLength: 4000
        createdAt:
          type: string
          format: date-time
        witnesses:
          type: array
          items:
            $ref: '#/components/schemas/AddWitnessRequest'
          maxItems: 20
        alertId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - category
      - description
      - id
      - severity
      - siteId
    FinishPatrolRequest:
      type: object
      properties:
        at:
          type: string
          format: date-time
          description: The device's time of the action.
        note:
          type: string
          maxLength: 500
      required:
      - at
    FlagReason:
      enum:
      - too_far
      - no_location
      - mocked_location
      type: string
    FlaggedCheckIn:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        at:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
        accuracyM:
          type:
          - number
          - 'null'
          format: double
        distanceM:
          type:
          - number
          - 'null'
          format: double
        flagged:
          type: boolean
        flagReason:
          oneOf:
          - $ref: '#/components/schemas/FlagReason'
          - $ref: '#/components/schemas/Null'
        isTyped:
          type: boolean
        runId:
          type: string
          format: uuid
        runName:
          type: string
        siteId:
          type: string
          format: uuid
        officerName:
          type: string
        checkpointLabel:
          type: string
      required:
      - accuracyM
      - at
      - checkpointLabel
      - distanceM
      - flagReason
      - flagged
      - id
      - isTyped
      - lat
      - lng
      - officerName
      - receivedAt
      - runId
      - runName
      - siteId
    GateDirection:
      enum:
      - entry
      - exit
      type: string
    GateEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        vehicleId:
          type: string
          format: uuid
        plate:
          type: string
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        direction:
          $ref: '#/components/schemas/GateDirection'
        officerId:
          type: string
          format: uuid
        officerName:
          type: string
        at:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        ocrText:
          type:
          - string
          - 'null'
          readOnly: true
        note:
          type:
          - string
          - 'null'
          readOnly: true
        photoUrl:
          type:
          - string
          - 'null'
        media:
          type: array
          items:
            $ref: '#/components/schemas/MediaItem'
      required:
      - at
      - direction
      - id
      - media
      - note
      - ocrText
      - officerId
      - officerName
      - photoUrl
      - plate
      - receivedAt
      - siteId
      - siteName
      - vehicleId
    GateUpdateEvent:
      type: object
      properties:
        type:
          type: string
          const: gate:update
        vehicleId:
          type: string
          format: uuid
      required:
      - type
      - vehicleId
    Incident:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/IncidentCategory'
        severity:
          $ref: '#/components/schemas/IncidentSeverity'
        status:
          $ref: '#/components/schemas/IncidentStatus'
        excerpt:
          type: string
          readOnly: true
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        reporterId:
          type: string
          format: uuid
        reporterName:
          type: string
        assigneeId:
          type:
          - string
          - 'null'
          format: uuid
        assigneeName:
          type:
          - string
          - 'null'
        createdAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        closedAt:
          type:
          - string
          - 'null'
          format: date-time
        mediaCount:
          type: integer
      required:
      - assigneeId
      - assigneeName
      - category
      - closedAt
      - createdAt
      - excerpt
      - id
      - mediaCount
      - receivedAt
      - reporterId
      - reporterName
      - severity
      - siteId
      - siteName
      - status
    IncidentAction:
      enum:
      - assign
      - investigate
      - escalate
      - close
      - add_note
      - add_witness
      - add_media
      - confirm_witness
      type: string
    IncidentAssignee:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        siteName:
          type:
          - string
          - 'null'
        isOnShift:
          type: boolean
      required:
      - id
      - isOnShift
      - name
      - role
      - siteName
    IncidentCategory:
      enum:
      - theft
      - injury
      - trespass
      - fire
      - vandalism
      - other
      type: string
    IncidentDetail:
      type: object
      description: An incident as one user may see it.
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/IncidentCategory'
        severity:
          $ref: '#/components/schemas/IncidentSeverity'
        status:
          $ref: '#/components/schemas/IncidentStatus'
        excerpt:
          type: string
          readOnly: true
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        reporterId:
          type: string
          format: uuid
        reporterName:
          type: string
        assigneeId:
          type:
          - string
          - 'null'
          format: uuid
        assigneeName:
          type:
          - string
          - 'null'
        createdAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        closedAt:
          type:
          - string
          - 'null'
          format: date-time
        mediaCount:
          type: integer
        description:
          type: string
        alertId:
          type:
          - string
          - 'null'
          format: uuid
        hiddenFromName:
          type:
          - string
          - 'null'
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/IncidentTimelineEntry'
        media:
          type: array
          items:
            $ref: '#/components/schemas/MediaItem'
        witnesses:
          type: array
          items:
            $ref: '#/components/schemas/Witness'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/ResponseNote'
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/IncidentAction'
      required:
      - alertId
      - allowedActions
      - assigneeId
      - assigneeName
      - category
      - closedAt
      - createdAt
      - description
      - excerpt
      - hiddenFromName
      - id
      - media
      - mediaCount
      - notes
      - receivedAt
      - reporterId
      - reporterName
      - severity
      - siteId
      - siteName
      - status
      - timeline
      - witnesses
    IncidentSeverity:
      enum:
      - low
      - medium
      - high
      - critical
      type: string
    IncidentStatus:
      enum:
      - open
      - assigned
      - investigating
      - escalated
      - closed
      type: string
    IncidentTimelineEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/IncidentTimelineKind'
        actorName:
          type: string
        assigneeName:
          type:
          - string
          - 'null'
        at:
          type: string
          format: date-time
      required:
      - actorName
      - assigneeName
      - at
      - id
      - kind
    IncidentTimelineKind:
      enum:
      - reported
      - assigned
      - reassigned
      - investigating
      - escalated
      - closed
      type: string
    IncidentUpdateEvent:
      type: object
      properties:
        type:
          type: string
          const: incident:update
        incidentId:
          type: string
          format: uuid
      required:
      - incidentId
      - type
    Instruction:
      enum:
      - evacuate
      - lock_down
      - shelter
      - stay_alert
      type: string
    LiveAlert:
      type: object
      properties:
        alert:
          $ref: '#/components/schemas/Alert'
        sequence:
          type:
          - integer
          - 'null'
        reason:
          oneOf:
          - $ref: '#/components/schemas/DeliveryReason'
          - $ref: '#/components/schemas/Null'
      required:
      - alert
      - reason
      - sequence
    LiveState:
      type: object
      properties:
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/LiveAlert'
        siteId:
          type:
          - string
          - 'null'
          format: uuid
        emergency:
          oneOf:
          - $ref: '#/components/schemas/Emergency'
          - type: 'null'
        notices:
          type: array
          items:
            $ref: '#/components/schemas/Notice'
      required:
      - alerts
      - emergency
      - notices
      - siteId
    LocationUpdateEvent:
      type: object
      properties:
        type:
          type: string
          const: location:update
        userId:
          type: string
          format: uuid
        name:
          type: string
        siteId:
          type: string
          format: uuid
        position:
          oneOf:
          - $ref: '#/components/schemas/Position'
          - type: 'null'
      required:
      - name
      - position
      - siteId
      - type
      - userId
    MarkPresentRequest:
      type: object
      properties:
        at:
          type: string
          format: date-time
          description: The device's time of the action.
      required:
      - at
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        organisationId:
          type: string
          format: uuid
        organisationName:
          type: string
        orgIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          maxLength: 32
        role:
          $ref: '#/components/schemas/Role'
        mustChangePassword:
          type: boolean
        hasPassword:
          type: boolean
          readOnly: true
        currentSiteId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - currentSiteId
      - email
      - hasPassword
      - id
      - mustChangePassword
      - name
      - orgIds
      - organisationId
      - organisationName
      - phone
      - role
    MediaItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        parentType:
          $ref: '#/components/schemas/MediaParentType'
        parentId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/MediaKind'
        url:
          type: string
          description: A path on the API, which takes the bearer token.
        thumbnailUrl:
          type:
          - string
          - 'null'
        bytes:
          type: integer
        durationMs:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: 0
        uploadState:
          $ref: '#/components/schemas/UploadState'
        failureReason:
          type:
          - string
          - 'null'
          readOnly: true
        uploaderId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - bytes
      - createdAt
      - durationMs
      - failureReason
      - id
      - kind
      - parentId
      - parentType
      - thumbnailUrl
      - uploadState
      - uploaderId
      - url
    MediaKind:
      enum:
      - photo
      - video
      - audio
      type: string
    MediaParentType:
      enum:
      - incident
      - gate
      type: string
    Muster:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        codeHash:
          type: string
          readOnly: true
        startedByName:
          type: string
        startedAt:
          type: string
          format: date-time
        closedByName:
          type:
          - string
          - 'null'
        closedAt:
          type:
          - string
          - 'null'
          format: date-time
        presentCount:
          type: integer
        missingCount:
          type: integer
        isOnRoll:
          type: boolean
        checkedInAt:
          type:
          - string
          - 'null'
          format: date-time
        checkInMethod:
          oneOf:
          - $ref: '#/components/schemas/MusterCheckInMethod'
          - $ref: '#/components/schemas/Null'
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/MusterAction'
          readOnly: true
      required:
      - allowedActions
      - checkInMethod
      - checkedInAt
      - closedAt
      - closedByName
      - codeHash
      - id
      - isOnRoll
      - missingCount
      - presentCount
      - siteId
      - siteName
      - startedAt
      - startedByName
      - version
    MusterAction:
      enum:
      - check_in
      - mark_present
      - close
      type: string
    MusterCheckInMethod:
      enum:
      - button
      - code
      - supervisor
      type: string
    MusterCheckInRequest:
      type: object
      properties:
        at:
          type: string
          format: date-time
          description: The device's time of the action.
        code:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - at
    MusterProgressEvent:
      type: object
      properties:
        type:
          type: string
          const: muster:progress
        musterId:
          type: string
          format: uuid
        version:
          type: integer
        presentCount:
          type: integer
        missingCount:
          type: integer
      required:
      - missingCount
      - musterId
      - presentCount
      - type
      - version
    MusterStartEvent:
      type: object
      properties:
        type:
          type: string
          const: muster:start
        muster:
          $ref: '#/components/schemas/Muster'
      required:
      - muster
      - type
    MusterUpdateEvent:
      type: object
      properties:
        type:
          type: string
          const: muster:update
      required:
      - type
    NoteState:
      enum:
      - sent
      - seen
      - done
      type: string
    Notice:
      type: object
      properties:
        topic:
          $ref: '#/components/schemas/NoticeTopic'
        subjectId:
          type: string
          format: uuid
        sequence:
          type: integer
        title:
          type: string
        body:
          type: string
      required:
      - body
      - sequence
      - subjectId
      - title
      - topic
    NoticeEvent:
      type: object
      properties:
        type:
          type: string
          const: notice
        notice:
          $ref: '#/components/schemas/Notice'
      required:
      - notice
      - type
    NoticeTopic:
      enum:
      - test
      - incident
      - patrol
      - visitor
      - muster
      type: string
    'Null':
      type: 'null'
    OfficerPosition:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          maximum: 100000
          minimum: 0
        at:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
        name:
          type: string
      required:
      - accuracyM
      - at
      - lat
      - lng
      - name
      - userId
    OnSiteVehicle:
      type: object
      properties:
        id:
          type: string
          format: uuid
        plate:
          type: string
        firstSeen:
          type: string
          format: date-time
        lastSeen:
          type: string
          format: date-time
        lastSiteId:
          type: string
          format: uuid
        lastSiteName:
          type: string
        isInside:
          type: boolean
      required:
      - firstSeen
      - id
      - isInside
      - lastSeen
      - lastSiteId
      - lastSiteName
      - plate
    OpenMusters:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Muster'
      required:
      - results
    OpenShift:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
        name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        phone:
          type:
          - string
          - 'null'
          readOnly: true
        siteName:
          type: string
        startedAt:
          type: string
          format: date-time
        isConnected:
          type: boolean
          readOnly: true
        position:
          oneOf:
          - $ref: '#/components/schemas/Position'
          - type: 'null'
      required:
      - id
      - isConnected
      - name
      - phone
      - position
      - role
      - siteName
      - startedAt
      - userId
    Organisation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        hasSso:
          type: boolean
      required:
      - hasSso
      - id
      - name
    OrganisationSettingsRequest:
      type: object
      properties:
        acknowledgementTimeoutSeconds:
          type: integer
          maximum: 300
          minimum: 10
      required:
      - acknowledgementTimeoutSeconds
    PaginatedActivityEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ActivityEntry'
      required:
      - results
    PaginatedAdminCheckpointList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AdminCheckpoint'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedAdminContactList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AdminContact'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedAdminScheduleList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AdminSchedule'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedAdminSiteList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AdminSite'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedAdminUserList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AdminUser'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedAlertList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedAuditEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedEmergencyContactList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/EmergencyContact'
      required:
      - results
    PaginatedGateEventList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/GateEvent'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedIncidentAssigneeList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/IncidentAssignee'
      required:
      - results
    PaginatedIncidentList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Incident'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedMusterList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Muster'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedOnSiteVehicleList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OnSiteVehicle'
        nextCursor:
          type:
          - string
          - 'null'
        asOf:
          type: string
          format: date-time
      required:
      - asOf
      - nextCursor
      - results
    PaginatedOpenShiftList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OpenShift'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedOrganisationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Organisation'
      required:
      - results
    PaginatedPatrolRunList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PatrolRun'
      required:
      - results
    PaginatedPatrolRunSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PatrolRunSummary'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedRollEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RollEntry'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedSiteList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Site'
      required:
      - results
    PaginatedVehicleList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Vehicle'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PaginatedVisitorList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Visitor'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    PatrolAction:
      enum:
      - start
      - check_in
      - finish
      type: string
    PatrolProgressEvent:
      type: object
      properties:
        type:
          type: string
          const: patrol:progress
        run:
          $ref: '#/components/schemas/PatrolRunSummary'
      required:
      - run
      - type
    PatrolRun:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
        name:
          type: string
          maxLength: 120
        status:
          $ref: '#/components/schemas/PatrolStatus'
        scheduleId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        officerId:
          type: string
          format: uuid
        officerName:
          type: string
        scheduledAt:
          type: string
          format: date-time
        opensAt:
          type: string
          format: date-time
        windowEndsAt:
          type: string
          format: date-time
        startedAt:
          type:
          - string
          - 'null'
          format: date-time
        endedAt:
          type:
          - string
          - 'null'
          format: date-time
        lastCheckInAt:
          type:
          - string
          - 'null'
          format: date-time
        checkpointCount:
          type: integer
          maximum: 32767
          minimum: 0
        checkedInCount:
          type: integer
          maximum: 32767
          minimum: 0
        flaggedCount:
          type: integer
          maximum: 32767
          minimum: 0
        officerPhone:
          type: string
          description: Empty on the viewer's own run, and while its officer must not
            be called.
          readOnly: true
        isSuperseded:
          type: boolean
        finishNote:
          type: string
          maxLength: 500
        checkpoints:
          type: array
          items:
            $ref: '#/components/schemas/RunCheckpoint'
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/PatrolAction'
          readOnly: true
      required:
      - allowedActions
      - checkedInCount
      - checkpointCount
      - checkpoints
      - endedAt
      - finishNote
      - flaggedCount
      - id
      - isSuperseded
      - lastCheckInAt
      - name
      - officerId
      - officerName
      - officerPhone
      - opensAt
      - scheduleId
      - scheduledAt
      - siteId
      - siteName
      - startedAt
      - status
      - version
      - windowEndsAt
    PatrolRunSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
        name:
          type: string
          maxLength: 120
        status:
          $ref: '#/components/schemas/PatrolStatus'
        scheduleId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        officerId:
          type: string
          format: uuid
        officerName:
          type: string
        scheduledAt:
          type: string
          format: date-time
        opensAt:
          type: string
          format: date-time
        windowEndsAt:
          type: string
          format: date-time
        startedAt:
          type:
          - string
          - 'null'
          format: date-time
        endedAt:
          type:
          - string
          - 'null'
          format: date-time
        lastCheckInAt:
          type:
          - string
          - 'null'
          format: date-time
        checkpointCount:
          type: integer
          maximum: 32767
          minimum: 0
        checkedInCount:
          type: integer
          maximum: 32767
          minimum: 0
        flaggedCount:
          type: integer
          maximum: 32767
          minimum: 0
      required:
      - checkedInCount
      - checkpointCount
      - endedAt
      - flaggedCount
      - id
      - lastCheckInAt
      - name
      - officerId
      - officerName
      - opensAt
      - scheduleId
      - scheduledAt
      - siteId
      - siteName
      - startedAt
      - status
      - version
      - windowEndsAt
    PatrolStatus:
      enum:
      - scheduled
      - in_progress
      - completed
      - missed
      type: string
    PatrolTimeRequest:
      type: object
      properties:
        at:
          type: string
          format: date-time
          description: The device's time of the action.
      required:
      - at
    PatrolUpdateEvent:
      type: object
      properties:
        type:
          type: string
          const: patrol:update
      required:
      - type
    PingEvent:
      type: object
      properties:
        type:
          type: string
          const: ping
      required:
      - type
    PingMessage:
      type: object
      properties:
        type:
          type: string
          const: ping
      required:
      - type
    PongEvent:
      type: object
      properties:
        type:
          type: string
          const: pong
      required:
      - type
    PongMessage:
      type: object
      properties:
        type:
          type: string
          const: pong
      required:
      - type
    Position:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          maximum: 100000
          minimum: 0
        at:
          type: string
          format: date-time
      required:
      - accuracyM
      - at
      - lat
      - lng
    PositionRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          maximum: 100000
          minimum: 0
        at:
          type: string
          format: date-time
      required:
      - accuracyM
      - at
      - lat
      - lng
    RaiseAlertRequest:
      type: object
      description: Only `id` and `type` can fail validation. Any other invalid value
        is dropped.
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/AlertType'
        siteId:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type:
          - string
          - 'null'
          format: date-time
        lat:
          type:
          - number
          - 'null'
          format: double
          maximum: 90
          minimum: -90
        lng:
          type:
          - number
          - 'null'
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type:
          - number
          - 'null'
          format: double
          maximum: 100000
          minimum: 0
        locatedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - id
      - type
    Readiness:
      type: object
      properties:
        checks:
          type: object
          additionalProperties:
            type: boolean
      required:
      - checks
    ReadyEvent:
      type: object
      properties:
        type:
          type: string
          const: ready
      required:
      - type
    RecordGateEventRequest:
      type: object
      properties:
        plate:
          type: string
          minLength: 1
          maxLength: 40
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        direction:
          $ref: '#/components/schemas/GateDirection'
        at:
          type: string
          format: date-time
        ocrText:
          type:
          - string
          - 'null'
          maxLength: 2000
        note:
          type:
          - string
          - 'null'
          maxLength: 500
      required:
      - direction
      - id
      - plate
      - siteId
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refreshToken
    RegisterWalkInRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          maxLength: 32
        host:
          type: string
          minLength: 1
          maxLength: 120
        purpose:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - host
      - id
      - name
      - purpose
      - siteId
    RejectVisitorRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    RequestVisitRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        phone:
          type: string
          maxLength: 32
        host:
          type: string
          minLength: 1
          maxLength: 120
        purpose:
          type: string
          minLength: 1
          maxLength: 200
        expectedAt:
          type: string
          format: date-time
      required:
      - expectedAt
      - host
      - id
      - name
      - purpose
      - siteId
    ResetPasswordRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    ResolveAlertRequest:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/AlertOutcome'
        note:
          type: string
          maxLength: 1000
      required:
      - outcome
    Responder:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        phone:
          type:
          - string
          - 'null'
        deliveryState:
          oneOf:
          - $ref: '#/components/schemas/DeliveryState'
          - $ref: '#/components/schemas/Null'
        distanceM:
          type:
          - integer
          - 'null'
        seenAt:
          type:
          - string
          - 'null'
          format: date-time
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
      required:
      - deliveryState
      - distanceM
      - lat
      - lng
      - name
      - phone
      - role
      - seenAt
      - userId
    ResponseNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        authorName:
          type: string
        text:
          type: string
        at:
          type: string
          format: date-time
      required:
      - at
      - authorId
      - authorName
      - id
      - text
    Role:
      enum:
      - staff
      - officer
      - supervisor
      - admin
      type: string
    RollEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type:
          - string
          - 'null'
          format: uuid
        name:
          type: string
        role:
          oneOf:
          - $ref: '#/components/schemas/Role'
          - $ref: '#/components/schemas/Null'
        host:
          type: string
        phone:
          type:
          - string
          - 'null'
          readOnly: true
        hasDuressAlert:
          type: boolean
          readOnly: true
        isExpected:
          type: boolean
        checkedInAt:
          type:
          - string
          - 'null'
          format: date-time
        receivedAt:
          type:
          - string
          - 'null'
          format: date-time
        method:
          oneOf:
          - $ref: '#/components/schemas/MusterCheckInMethod'
          - $ref: '#/components/schemas/Null'
        markedByName:
          type:
          - string
          - 'null'
        checkedOutAt:
          type:
          - string
          - 'null'
          format: date-time
          description: When a visitor was checked out of the site, which may explain
            why they are missing.
          readOnly: true
      required:
      - checkedInAt
      - checkedOutAt
      - hasDuressAlert
      - host
      - id
      - isExpected
      - markedByName
      - method
      - name
      - phone
      - receivedAt
      - role
      - userId
    RunCheckpoint:
      type: object
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
          maxLength: 120
        codeHash:
          type: string
          readOnly: true
        checkIn:
          oneOf:
          - $ref: '#/components/schemas/CheckIn'
          - type: 'null'
      required:
      - checkIn
      - codeHash
      - id
      - label
    ServerEvent:
      oneOf:
      - $ref: '#/components/schemas/AlertNewEvent'
      - $ref: '#/components/schemas/AlertAckEvent'
      - $ref: '#/components/schemas/AlertEscalatedEvent'
      - $ref: '#/components/schemas/AlertSafeEvent'
      - $ref: '#/components/schemas/AlertResolvedEvent'
      - $ref: '#/components/schemas/AlertUpdateEvent'
      - $ref: '#/components/schemas/EmergencyUpdateEvent'
      - $ref: '#/components/schemas/GateUpdateEvent'
      - $ref: '#/components/schemas/IncidentUpdateEvent'
      - $ref: '#/components/schemas/MusterProgressEvent'
      - $ref: '#/components/schemas/MusterStartEvent'
      - $ref: '#/components/schemas/MusterUpdateEvent'
      - $ref: '#/components/schemas/PatrolProgressEvent'
      - $ref: '#/components/schemas/PatrolUpdateEvent'
      - $ref: '#/components/schemas/ReadyEvent'
      - $ref: '#/components/schemas/PingEvent'
      - $ref: '#/components/schemas/PongEvent'
      - $ref: '#/components/schemas/AccountUpdateEvent'
      - $ref: '#/components/schemas/NoticeEvent'
      - $ref: '#/components/schemas/LocationUpdateEvent'
      - $ref: '#/components/schemas/ShiftUpdateEvent'
      - $ref: '#/components/schemas/VisitorUpdateEvent'
      discriminator:
        propertyName: type
        mapping:
          alert:new: '#/components/schemas/AlertNewEvent'
          alert:ack: '#/components/schemas/AlertAckEvent'
          alert:escalated: '#/components/schemas/AlertEscalatedEvent'
          alert:safe: '#/components/schemas/AlertSafeEvent'
          alert:resolved: '#/components/schemas/AlertResolvedEvent'
          alert:update: '#/components/schemas/AlertUpdateEvent'
          emergency:update: '#/components/schemas/EmergencyUpdateEvent'
          gate:update: '#/components/schemas/GateUpdateEvent'
          incident:update: '#/components/schemas/IncidentUpdateEvent'
          muster:progress: '#/components/schemas/MusterProgressEvent'
          muster:start: '#/components/schemas/MusterStartEvent'
          muster:update: '#/components/schemas/MusterUpdateEvent'
          patrol:progress: '#/components/schemas/PatrolProgressEvent'
          patrol:update: '#/components/schemas/PatrolUpdateEvent'
          ready: '#/components/schemas/ReadyEvent'
          ping: '#/components/schemas/PingEvent'
          pong: '#/components/schemas/PongEvent'
          account:update: '#/components/schemas/AccountUpdateEvent'
          notice: '#/components/schemas/NoticeEvent'
          location:update: '#/components/schemas/LocationUpdateEvent'
          shift:update: '#/components/schemas/ShiftUpdateEvent'
          visitor:update: '#/components/schemas/VisitorUpdateEvent'
    Shift:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        endedAt:
          type:
          - string
          - 'null'
          format: date-time
        shareLocation:
          type: boolean
      required:
      - endedAt
      - id
      - shareLocation
      - siteId
      - startedAt
    ShiftUpdateEvent:
      type: object
      properties:
        type:
          type: string
          const: shift:update
      required:
      - type
    SignInMethod:
      enum:
      - sso
      - password
      type: string
    SignInResult:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        alertToken:
          type: string
        user:
          $ref: '#/components/schemas/Me'
      required:
      - accessToken
      - alertToken
      - refreshToken
      - user
    SignInUrl:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    Site:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        state:
          type: string
          maxLength: 80
        timeZone:
          type: string
          description: An IANA name, such as Africa/Lagos.
          maxLength: 64
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - id
      - lat
      - lng
      - name
      - state
      - timeZone
    SiteCheckInRequest:
      type: object
      properties:
        at:
          type: string
          format: date-time
          description: The device's time of the action.
        siteId:
          type: string
          format: uuid
      required:
      - at
      - siteId
    SiteCheckpoints:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AdminCheckpoint'
      required:
      - results
    StartMusterRequest:
      type: object
      properties:
        siteId:
          type: string
          format: uuid
      required:
      - siteId
    StartShiftRequest:
      type: object
      properties:
        siteId:
          type: string
          format: uuid
      required:
      - siteId
    StartSignInRequest:
      type: object
      properties:
        organisationId:
          type: string
          format: uuid
        codeChallenge:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{43}$
        redirectUri:
          type: string
          minLength: 1
          maxLength: 500
        method:
          $ref: '#/components/schemas/SignInMethod'
      required:
      - codeChallenge
      - method
      - organisationId
      - redirectUri
    TimeZoneList:
      type: object
      properties:
        names:
          type: array
          items:
            type: string
      required:
      - names
    TimelineEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/TimelineKind'
        actorName:
          type:
          - string
          - 'null'
        at:
          type: string
          format: date-time
      required:
      - actorName
      - at
      - id
      - kind
    TimelineKind:
      enum:
      - raised
      - expanded
      - acknowledged
      - escalation_requested
      - escalated
      - marked_safe
      - resolved
      type: string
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
    UpdateMeRequest:
      type: object
      properties:
        currentSiteId:
          type: string
          format: uuid
      required:
      - currentSiteId
    UpdateShiftRequest:
      type: object
      properties:
        shareLocation:
          type: boolean
      required:
      - shareLocation
    Upload:
      type: object
      properties:
        item:
          $ref: '#/components/schemas/MediaItem'
        offset:
          type: integer
      required:
      - item
      - offset
    UploadState:
      enum:
      - pending
      - uploaded
      - failed
      type: string
    UserAction:
      enum:
      - reset_password
      - sign_out
      type: string
    Vehicle:
      type: object
      properties:
        id:
          type: string
          format: uuid
        plate:
          type: string
        firstSeen:
          type: string
          format: date-time
        lastSeen:
          type: string
          format: date-time
        lastSiteId:
          type: string
          format: uuid
        lastSiteName:
          type: string
        isInside:
          type: boolean
      required:
      - firstSeen
      - id
      - isInside
      - lastSeen
      - lastSiteId
      - lastSiteName
      - plate
    Visitor:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        name:
          type: string
        phone:
          type: string
        host:
          type: string
        purpose:
          type: string
        expectedAt:
          type: string
          format: date-time
        isWalkIn:
          type: boolean
        isNoShow:
          type: boolean
        status:
          $ref: '#/components/schemas/VisitorStatus'
        rejectReason:
          type:
          - string
          - 'null'
          readOnly: true
        actedBy:
          type: string
          format: uuid
        actedByName:
          type: string
        actedAt:
          type: string
          format: date-time
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/VisitorAction'
          readOnly: true
      required:
      - actedAt
      - actedBy
      - actedByName
      - allowedActions
      - expectedAt
      - host
      - id
      - isNoShow
      - isWalkIn
      - name
      - phone
      - purpose
      - rejectReason
      - siteId
      - siteName
      - status
    VisitorAction:
      enum:
      - approve
      - reject
      - check_in
      - check_out
      type: string
    VisitorCounts:
      type: object
      properties:
        pendingCount:
          type: integer
        approvedCount:
          type: integer
        onSiteCount:
          type: integer
        firstPendingAt:
          type:
          - string
          - 'null'
          format: date-time
        firstApprovedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - approvedCount
      - firstApprovedAt
      - firstPendingAt
      - onSiteCount
      - pendingCount
    VisitorDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        siteName:
          type: string
        name:
          type: string
        phone:
          type: string
        host:
          type: string
        purpose:
          type: string
        expectedAt:
          type: string
          format: date-time
        isWalkIn:
          type: boolean
        isNoShow:
          type: boolean
        status:
          $ref: '#/components/schemas/VisitorStatus'
        rejectReason:
          type:
          - string
          - 'null'
          readOnly: true
        actedBy:
          type: string
          format: uuid
        actedByName:
          type: string
        actedAt:
          type: string
          format: date-time
        allowedActions:
          type: array
          items:
            $ref: '#/components/schemas/VisitorAction'
          readOnly: true
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/VisitorTimelineEntry'
      required:
      - actedAt
      - actedBy
      - actedByName
      - allowedActions
      - expectedAt
      - host
      - id
      - isNoShow
      - isWalkIn
      - name
      - phone
      - purpose
      - rejectReason
      - siteId
      - siteName
      - status
      - timeline
    VisitorStatus:
      enum:
      - pending
      - approved
      - rejected
      - checked_in
      - checked_out
      type: string
    VisitorTimelineEntry:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/VisitorStatus'
        actorName:
          type: string
        at:
          type: string
          format: date-time
      required:
      - actorName
      - at
      - status
    VisitorUpdateEvent:
      type: object
      properties:
        type:
          type: string
          const: visitor:update
        visitorId:
          type: string
          format: uuid
      required:
      - type
      - visitorId
    Witness:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        contact:
          type: string
        confirmed:
          type: boolean
        confirmedBy:
          type:
          - string
          - 'null'
          format: uuid
        confirmedByName:
          type:
          - string
          - 'null'
        confirmedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - confirmed
      - confirmedAt
      - confirmedBy
      - confirmedByName
      - contact
      - id
      - name
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    alertToken:
      type: http
      scheme: bearer
