// Package mailer sends mail over SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"

	"github.com/google/uuid"
	"github.com/wneessen/go-mail"

	"evenlark/server/internal/config"
)

const implicitTLSPort = 465

// ErrRecipientRejected reports a failure that no retry can fix.
var ErrRecipientRejected = errors.New("recipient rejected")

// Message is one mail with plain-text and HTML alternatives.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Mailer opens one SMTP connection per message.
type Mailer struct {
	client       *mail.Client
	from         string
	senderDomain string
}

// New returns a Mailer. It does not connect.
func New(settings config.SMTP) (*Mailer, error) {
	sender, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	senderDomain := sender.Address[strings.LastIndex(sender.Address, "@")+1:]

	options := []mail.Option{mail.WithPort(settings.Port), mail.WithHELO(senderDomain), mail.WithoutRset()}
	switch {
	case settings.TLS == config.TLSNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	case settings.Port == implicitTLSPort:
		options = append(options, mail.WithSSL())
	default:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(settings.Username),
			mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Mailer{client: client, from: settings.From, senderDomain: senderDomain}, nil
}

// Send delivers message. Its errors never contain the recipient's address, so
// they are safe to log and to keep in the job queue.
func (m *Mailer) Send(ctx context.Context, message Message) error {
	outgoing := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := outgoing.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if outgoing.To(message.To) != nil {
		return ErrRecipientRejected
	}
	outgoing.Subject(message.Subject)
	// The default Message-ID contains the machine's host name.
	outgoing.SetMessageIDWithValue(uuid.NewString() + "@" + m.senderDomain)
	outgoing.SetGenHeader("Auto-Submitted", "auto-generated")
	outgoing.SetBodyString(mail.TypeTextPlain, message.Text)
	outgoing.AddAlternativeString(mail.TypeTextHTML, message.HTML)

	err := m.client.DialAndSendWithContext(ctx, outgoing)
	// A failure after delivery, such as at QUIT, must not cause a second mail.
	if err == nil || outgoing.IsDelivered() {
		return nil
	}
	return redactError(err)
}

// redactError drops the text of a SendError, which lists the recipients and
// quotes the SMTP server's reply. Other errors precede RCPT TO.
func redactError(err error) error {
	sendError, ok := errors.AsType[*mail.SendError](err)
	if !ok {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	if sendError.Reason == mail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 {
		return fmt.Errorf("%w with SMTP reply code %d", ErrRecipientRejected, sendError.ErrorCode())
	}
	return fmt.Errorf("SMTP failure while %s, reply code %d", sendError.Reason, sendError.ErrorCode())
}
