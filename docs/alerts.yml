# Prometheus alert rules, for a scrape job named "intercity". See monitoring.md.
groups:
  - name: intercity
    rules:
      - alert: IntercityDown
        expr: up{job="intercity"} == 0
        for: 2m
        labels: { severity: critical }
        annotations:
          summary: '{{ $labels.instance }} does not answer. Read `journalctl -u intercity`.'

      - alert: IntercityDatabaseDown
        expr: intercity_database_up == 0
        for: 1m
        labels: { severity: critical }
        annotations:
          summary: '{{ $labels.instance }} cannot reach PostgreSQL, and sells nothing.'

      - alert: IntercityErrors
        expr: sum(rate(intercity_requests_total{status=~"5.."}[5m])) / sum(rate(intercity_requests_total[5m])) > 0.02
        for: 5m
        labels: { severity: critical }
        annotations:
          summary: Over 2% of requests fail. Read the log's warnings and errors.

      - alert: IntercitySlow
        expr: histogram_quantile(0.95, sum by (le) (rate(intercity_request_duration_seconds_bucket{method="GET", route!~"/app|/payments/:id"}[5m]))) > 0.5
        for: 10m
        labels: { severity: warning }
        annotations:
          summary: One read in twenty takes over half a second. Check the load on the API and on PostgreSQL.

      - alert: IntercityPoolFull
        expr: intercity_database_connections{state="awaited"} > 0
        for: 5m
        labels: { severity: warning }
        annotations:
          summary: 'Requests on {{ $labels.instance }} keep waiting for a connection. Look for slow statements.'

      - alert: IntercityWalletFailing
        expr: sum by (wallet, call) (rate(intercity_wallet_calls_total{outcome="error"}[15m])) / sum by (wallet, call) (rate(intercity_wallet_calls_total[15m])) > 0.5
        for: 5m
        labels: { severity: critical }
        annotations:
          summary: 'Most {{ $labels.call }} calls to {{ $labels.wallet }} fail. The log says whether it refused the credentials.'

      - alert: IntercityPaymentUnsettled
        expr: max by (kind) (intercity_backlog_oldest_seconds{kind=~"payments_under_way|payments_to_review"}) > 3600
        labels: { severity: warning }
        annotations:
          summary: A payment has been unsettled for over an hour. Have support check the merchant statement.

      - alert: IntercityRefundUnpaid
        expr: max(intercity_backlog_oldest_seconds{kind="refunds_owed"}) > 2 * 86400
        labels: { severity: warning }
        annotations:
          summary: A refund has been owed for over two days. Have support send it.

      - alert: IntercitySmsFailing
        expr: sum(rate(intercity_sms_calls_total{outcome="error"}[15m])) / sum(rate(intercity_sms_calls_total[15m])) > 0.5
        for: 5m
        labels: { severity: critical }
        annotations:
          summary: Kannel takes few messages, so people cannot sign in. Check that it runs, and its password.

      - alert: IntercitySmsQueueStuck
        expr: max(intercity_backlog_oldest_seconds{kind="sms_queued"}) > 900
        labels: { severity: warning }
        annotations:
          summary: A message has been queued for over 15 minutes. Check Kannel.

      - alert: IntercityDueWorkLate
        expr: intercity_due_work_lateness_seconds > 300 or intercity_backlog_oldest_seconds{kind=~"orders_overdue|wallet_checks_due"} > 300
        labels: { severity: warning }
        annotations:
          summary: Expiries, reminders or wallet checks are over 5 minutes late. Read the log's errors.
