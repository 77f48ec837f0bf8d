/** Lets the next call of `functionName` reach the server, then fails it as a lost connection would. */
export function dropNextResponse(interceptor, functionName) {
  const { handleRequest } = interceptor;
  interceptor.handleRequest = async (request, sendRequest) => {
    const response = await sendRequest();
    if (request.functionName !== functionName) return response;
    interceptor.handleRequest = handleRequest;
    throw new TypeError('Network request failed');
  };
}
