import { type ArgumentsHost, Catch, HttpStatus, Logger } from "@nestjs/common";
import { ApiException } from "../exceptions/api-exception";
import { ApiExceptionFilter } from "../exceptions/api-exception.filter";
import { PaymentProviderError } from "./provider/payment-provider";

@Catch(PaymentProviderError)
export class PaymentProviderFilter extends ApiExceptionFilter {
	override catch(error: PaymentProviderError, host: ArgumentsHost) {
		Logger.warn(error.message, PaymentProviderFilter.name);
		// error.message names provider IDs, which users must not see.
		const exception = new ApiException(
			HttpStatus.SERVICE_UNAVAILABLE,
			"provider_unavailable",
			"The payment provider refused the call or did not answer",
		);
		return super.catch(exception, host);
	}
}
