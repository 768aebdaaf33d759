FROM golang:1.26.8 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY api api
COPY cmd cmd
COPY internal internal
COPY migrations migrations
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /talewick ./cmd/talewick

FROM debian:stable-slim
# SMTP, S3 and the identity providers are reached over TLS.
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /talewick /usr/local/bin/talewick
USER 65534
EXPOSE 8080
ENTRYPOINT ["talewick"]
CMD ["serve"]
