package signin

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
	"time"

	"evenlark/server/internal/mailer"
)

// The subject omits the code, because relays log subjects and lock screens show them.
const mailSubject = "Your Evenlark sign-in code"

var (
	//go:embed templates
	templateFiles embed.FS
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/code.txt"))
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/code.html"))
)

// renderMail states remainingLifetime, which is below codeLifetime after retries.
func renderMail(email, code string, remainingLifetime time.Duration) (mailer.Message, error) {
	data := struct{ Code, Lifetime string }{Code: code, Lifetime: formatMinutes(remainingLifetime)}
	var text, html strings.Builder
	if err := textTemplate.Execute(&text, data); err != nil {
		return mailer.Message{}, fmt.Errorf("render text mail: %w", err)
	}
	if err := htmlTemplate.Execute(&html, data); err != nil {
		return mailer.Message{}, fmt.Errorf("render HTML mail: %w", err)
	}
	return mailer.Message{To: email, Subject: mailSubject, Text: text.String(), HTML: html.String()}, nil
}

func formatMinutes(duration time.Duration) string {
	minuteCount := int(duration.Round(time.Minute).Minutes())
	if minuteCount <= 1 {
		return "1 minute"
	}
	return fmt.Sprintf("%d minutes", minuteCount)
}
