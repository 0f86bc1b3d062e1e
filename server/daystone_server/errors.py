"""Error responses. Each has a stable `code`, which the app translates."""

from enum import StrEnum

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from daystone_server.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    INVALID_EMAIL = "invalidEmail"
    WRONG_CODE = "wrongCode"
    CODE_EXPIRED = "codeExpired"
    INVALID_ID_TOKEN = "invalidIdToken"
    SESSION_EXPIRED = "sessionExpired"
    BACKUP_NOT_FOUND = "backupNotFound"
    ROUTE_NOT_FOUND = "routeNotFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    NEWER_SCHEMA = "newerSchema"
    REVISION_MISMATCH = "revisionMismatch"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    RATE_LIMITED = "rateLimited"
    SERVER_ERROR = "serverError"
    MAIL_UNAVAILABLE = "mailUnavailable"
    PROVIDER_UNAVAILABLE = "providerUnavailable"


STATUS_AND_MESSAGE_BY_CODE = {
    ErrorCode.INVALID_REQUEST: (422, "The request does not match the route's schema."),
    ErrorCode.INVALID_EMAIL: (422, "email is not a valid e-mail address."),
    ErrorCode.WRONG_CODE: (400, "code does not match the code sent to email."),
    ErrorCode.CODE_EXPIRED: (400, "email has no unused, unexpired code with attempts left."),
    ErrorCode.INVALID_ID_TOKEN: (401, "idToken failed verification or was already used."),
    ErrorCode.SESSION_EXPIRED: (401, "The bearer token is missing, invalid, expired or revoked."),
    ErrorCode.BACKUP_NOT_FOUND: (404, "The account has no backup."),
    ErrorCode.ROUTE_NOT_FOUND: (404, "No route has this path."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "The route does not accept this method."),
    ErrorCode.NEWER_SCHEMA: (409, "schemaVersion is lower than the stored backup's."),
    ErrorCode.REVISION_MISMATCH: (412, "The If-Match or If-None-Match precondition failed."),
    ErrorCode.PAYLOAD_TOO_LARGE: (413, "The request body exceeds the route's size limit."),
    ErrorCode.RATE_LIMITED: (429, "The rate limit is reached; see the Retry-After header."),
    ErrorCode.SERVER_ERROR: (500, "The server failed to handle the request."),
    ErrorCode.MAIL_UNAVAILABLE: (503, "The SMTP server did not accept the message."),
    ErrorCode.PROVIDER_UNAVAILABLE: (503, "provider is not configured or not reachable."),
}

FRAMEWORK_ERROR_CODES = {404: ErrorCode.ROUTE_NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(HTTPException):
    def __init__(self, code: ErrorCode, headers: dict[str, str] | None = None) -> None:
        status_code, message = STATUS_AND_MESSAGE_BY_CODE[code]
        super().__init__(status_code, message, headers)
        self.code = code


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error, ApiError):
            return create_error_response(error)
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(ApiError(code, dict(error.headers or {})))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The default handler echoes the input, which can be huge or impossible to encode.
        is_email_error = any(detail["loc"] == ("body", "email") for detail in error.errors())
        code = ErrorCode.INVALID_EMAIL if is_email_error else ErrorCode.INVALID_REQUEST
        return create_error_response(ApiError(code))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(ApiError(ErrorCode.SERVER_ERROR))
