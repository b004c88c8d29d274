package signin

import (
	"net/http"
	"net/mail"
	"regexp"
	"strings"

	"github.com/gin-gonic/gin"

	"evenlark/server/api"
	"evenlark/server/internal/httpapi"
)

const maxEmailBytes = 254

var (
	codePattern        = regexp.MustCompile(`^\d{6}$`)
	emailDomainPattern = regexp.MustCompile(`@[\pL\pM\pN-]+(\.[\pL\pM\pN-]+)+$`)
)

// Handler serves the sign-in calls.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// RequestCode implements POST /auth/code.
func (h *Handler) RequestCode(c *gin.Context) {
	var body api.CodeRequest
	if err := httpapi.DecodeBody(c, &body); err != nil {
		httpapi.WriteError(c, err)
		return
	}
	email, err := normalizeEmail(body.Email)
	if err != nil {
		httpapi.WriteError(c, err)
		return
	}
	if err := h.service.RequestCode(c.Request.Context(), email, c.ClientIP()); err != nil {
		httpapi.WriteError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// VerifyCode implements POST /auth/verify.
func (h *Handler) VerifyCode(c *gin.Context) {
	var body api.VerifyRequest
	if err := httpapi.DecodeBody(c, &body); err != nil {
		httpapi.WriteError(c, err)
		return
	}
	email, err := normalizeEmail(body.Email)
	if err != nil {
		httpapi.WriteError(c, err)
		return
	}
	if !codePattern.MatchString(body.Code) {
		httpapi.WriteError(c, httpapi.NewFieldError("code", "must be 6 digits"))
		return
	}
	response, err := h.service.VerifyCode(c.Request.Context(), email, body.Code)
	if err != nil {
		httpapi.WriteError(c, err)
		return
	}
	c.JSON(http.StatusOK, response)
}

// normalizeEmail accepts only a bare address. Display names, comments and
// quoting would give one mailbox many spellings, each with its own rate limits.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes || !emailDomainPattern.MatchString(email) {
		return "", httpapi.NewFieldError("email", "must be an email address of at most 254 bytes")
	}
	return email, nil
}
