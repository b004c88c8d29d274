package servertest

import (
	"io"
	"regexp"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mail is one received message.
type Mail struct {
	Subject string
	Text    string
	HTML    string
}

// GetCode returns the sign-in code of the text part.
func (m Mail) GetCode() string {
	return codePattern.FindString(m.Text)
}

// Inbox is an SMTP server on loopback.
type Inbox struct {
	address string

	mutex              sync.Mutex
	unreadMail         map[string][]Mail
	recipientReplyCode int
}

func startInbox(t testing.TB) *Inbox {
	t.Helper()
	listener := listenOnLoopback(t)
	inbox := &Inbox{address: listener.Addr().String(), unreadMail: map[string][]Mail{}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &inboxSession{inbox: inbox}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return inbox
}

// RejectRecipients answers RCPT TO with replyCode, quoting the address as real
// servers do. 0 accepts again.
func (i *Inbox) RejectRecipients(replyCode int) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.recipientReplyCode = replyCode
}

// CountUnread returns how many messages to email ReadMail has not returned.
func (i *Inbox) CountUnread(email string) int {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return len(i.unreadMail[email])
}

// ReadMail waits for an unread message to email and returns the oldest.
func (i *Inbox) ReadMail(t testing.TB, email string) Mail {
	t.Helper()
	WaitUntil(t, "mail arrives for "+email, func() bool { return i.CountUnread(email) > 0 })
	i.mutex.Lock()
	defer i.mutex.Unlock()
	oldest := i.unreadMail[email][0]
	i.unreadMail[email] = i.unreadMail[email][1:]
	require.NotEmpty(t, oldest.GetCode())
	return oldest
}

type inboxSession struct {
	inbox     *Inbox
	recipient string
}

func (s *inboxSession) Reset()                               {}
func (s *inboxSession) Logout() error                        { return nil }
func (s *inboxSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *inboxSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.recipient = recipient
	if s.inbox.recipientReplyCode != 0 {
		return &smtp.SMTPError{Code: s.inbox.recipientReplyCode, Message: "cannot deliver to <" + recipient + ">"}
	}
	return nil
}

func (s *inboxSession) Data(reader io.Reader) error {
	message, err := mail.EMLToMsgFromReader(reader)
	if err != nil {
		return err
	}
	received := Mail{Subject: message.GetGenHeader(mail.HeaderSubject)[0]}
	for _, part := range message.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return err
		}
		if part.GetContentType() == mail.TypeTextHTML {
			received.HTML = string(content)
		} else {
			received.Text = string(content)
		}
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.unreadMail[s.recipient] = append(s.inbox.unreadMail[s.recipient], received)
	return nil
}
